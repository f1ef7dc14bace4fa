import type { Db } from '../../db/connection';
import { deleteEndedSeats } from '../../db/queries/battles/battleSeats';

/** Results known to have reached their players. Any other is sent again at the next connection. */
export class Receipts {
  private readonly unsaved = new Map<string, string>();

  note(userId: string, battleId: string): void {
    this.unsaved.set(userId, battleId);
  }

  has(userId: string, battleId: string): boolean {
    return this.unsaved.get(userId) === battleId;
  }

  async save(db: Db): Promise<void> {
    if (this.unsaved.size === 0) return;
    const saving = new Map(this.unsaved);
    await deleteEndedSeats(db, saving);
    for (const [userId, battleId] of saving) {
      if (this.has(userId, battleId)) this.unsaved.delete(userId);
    }
  }
}
