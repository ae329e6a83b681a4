import {spawnSync} from 'node:child_process';

describe('the command line', () => {
  it('prints a failure on one line and exits with status 1', () => {
    const result = spawnSync('npm', ['run', '--silent', 'admin', '--', 'list-pending'], {
      encoding: 'utf8',
      env: {...process.env, HAVALI_ADMIN_PHONE: ''},
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: 'error: Name an admin account with --as <phone> or HAVALI_ADMIN_PHONE\n',
    });
  });
});
