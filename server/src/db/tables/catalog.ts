import type { CatalogEntry } from '@certspar/core';
import type { Generated } from 'kysely';

export interface CatalogTables {
  certifications: Omit<CatalogEntry, 'sections'> & {
    active: Generated<boolean>;
    searchText: string;
  };
  sections: {
    id: Generated<string>;
    certId: string;
    name: string;
    position: number;
    weight: number | null;
    topics: string[];
    active: Generated<boolean>;
  };
}
