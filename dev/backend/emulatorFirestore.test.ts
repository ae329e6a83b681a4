import {GrpcStatus} from 'firebase-admin/firestore';
import {createTestContext} from '../../test/support/testContext';

/** Returns a transaction body whose first attempt fails with INVALID_ARGUMENT and `message`. */
function createFailingChange(message: string) {
  const error = Object.assign(new Error(message), {code: GrpcStatus.INVALID_ARGUMENT});
  return jest.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
}

it('retries a transaction that the emulator has closed', async () => {
  const {firestore} = createTestContext();
  const applyChange = createFailingChange('3 INVALID_ARGUMENT: Transaction is invalid or closed.');

  await expect(firestore.runTransaction(applyChange)).resolves.toBe('committed');
});

it('does not retry another invalid argument', async () => {
  const {firestore} = createTestContext();
  const applyChange = createFailingChange('3 INVALID_ARGUMENT: The document is too large.');

  await expect(firestore.runTransaction(applyChange)).rejects.toThrow('too large');
});
