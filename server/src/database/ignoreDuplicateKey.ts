import { UniqueConstraintError } from 'sequelize';

/** Resolves with the inserted row, or with null if a row with the same key exists. */
export async function ignoreDuplicateKey<Row>(insertion: Promise<Row>): Promise<Row | null> {
  try {
    return await insertion;
  } catch (error) {
    if (error instanceof UniqueConstraintError) {
      return null;
    }
    throw error;
  }
}
