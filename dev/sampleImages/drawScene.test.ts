import {SKILLS} from '../seed/skills';
import {drawScene} from './drawScene';

describe('drawScene', () => {
  it('finds the icon path of every skill', () => {
    expect(SKILLS.filter(skill => drawScene(skill, 0).includes('undefined'))).toEqual([]);
  });
});
