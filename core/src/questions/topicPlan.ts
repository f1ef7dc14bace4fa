import type { Section } from '../catalog/schemas';
import { sectionShares } from '../catalog/weights';

/** A place in a syllabus that a question is written for. */
export interface Slot {
  sectionId: string;
  topic: string;
}

interface TopicCount extends Slot {
  count: number;
}

type PlannedSection = Pick<Section, 'id' | 'name' | 'weight' | 'topics'>;

export const slotName = ({ sectionId, topic }: Slot) => `${sectionId} ${topic}`;

/** A section that lists no topics is its own single topic. */
export function slotsOf({ id, name, topics }: PlannedSection): Slot[] {
  return (topics.length > 0 ? topics : [name]).map((topic) => ({ sectionId: id, topic }));
}

function leastBy<Thing>(things: readonly Thing[], measure: (thing: Thing) => number) {
  const measures = things.map(measure);
  return things[measures.indexOf(Math.min(...measures))];
}

/** Chooses what to write next: sections by their weight in the exam, and their thinnest topics. */
export class TopicPlanner {
  /** Questions had or planned, under each section's id and each slot's name. */
  private readonly counts = new Map<string, number>();
  private readonly sections: { id: string; share: number; slots: Slot[] }[];

  constructor(
    sections: readonly PlannedSection[],
    covered: readonly TopicCount[],
    isWorthAsking: (slot: Slot) => boolean,
  ) {
    const shares = sectionShares(sections);
    this.sections = sections
      .map((section, at) => ({
        id: section.id,
        share: Number(shares[at]),
        slots: slotsOf(section).filter(isWorthAsking),
      }))
      .filter(({ slots }) => slots.length > 0);
    for (const topic of covered) this.add(topic, topic.count);
  }

  countEmptySections(): number {
    return this.sections.filter(({ id }) => this.countOf(id) === 0).length;
  }

  /** Plans `count` more questions, or none when no topic is worth asking about. */
  take(count: number, sectionId?: string): Slot[] {
    const sections = this.sections.filter(({ id }) => id === (sectionId ?? id));
    return Array.from({ length: count }).flatMap(() => {
      // Sainte-Laguë apportionment, after one question each, heaviest section first.
      const section = leastBy(sections, ({ id, share }) =>
        this.countOf(id) === 0 ? -share : (this.countOf(id) + 0.5) / share,
      );
      const slot = leastBy(section?.slots ?? [], (one) => this.countOf(slotName(one)));
      if (slot) this.add(slot, 1);
      return slot ?? [];
    });
  }

  private countOf(name: string): number {
    return this.counts.get(name) ?? 0;
  }

  private add(slot: Slot, count: number): void {
    for (const name of [slot.sectionId, slotName(slot)]) {
      this.counts.set(name, this.countOf(name) + count);
    }
  }
}
