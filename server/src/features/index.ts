import { accounts } from './accounts';
import { battles } from './battles';
import { catalog } from './catalog';
import { community } from './community';
import type { Feature } from './feature';
import { generation } from './generation';
import { operations } from './operations';
import { plans } from './plans';
import { practice } from './practice';
import { seasons } from './seasons';
import { study } from './study';
import { votes } from './votes';

const PRODUCT: Feature[] = [
  accounts,
  catalog,
  generation,
  votes,
  practice,
  battles,
  seasons,
  study,
  community,
  plans,
];

export const FEATURES = [...PRODUCT, operations(PRODUCT)];
