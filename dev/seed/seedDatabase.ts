import type {Context} from '../../functions/src/core/context';

export async function seedDatabase(_context: Context): Promise<void> {}
