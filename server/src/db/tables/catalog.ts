import type { CatalogEntry } from '@certspar/core';

export type CertificationRow = Omit<CatalogEntry, 'sections'>;

export interface SectionRow {
  id: string;
  certId: string;
  name: string;
  position: number;
  weight: number | null;
  topics: string[];
  active: boolean;
}

export interface CatalogTables {
  certifications: CertificationRow;
  sections: SectionRow;
  /** One row, written only by the trigger on certifications. */
  catalogVersion: { version: number };
}
