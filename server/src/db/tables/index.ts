import type { AccountTables } from './accounts';
import type { BattleTables } from './battles';
import type { CatalogTables } from './catalog';
import type { CommunityTables } from './community';
import type { GenerationTables } from './generation';
import type { PlanTables } from './plans';
import type { PracticeTables } from './practice';
import type { QuestionTables } from './questions';
import type { SeasonTables } from './seasons';
import type { StudyTables } from './study';
import type { VoteTables } from './votes';

export interface Tables
  extends
    AccountTables,
    BattleTables,
    CatalogTables,
    CommunityTables,
    GenerationTables,
    PlanTables,
    PracticeTables,
    QuestionTables,
    SeasonTables,
    StudyTables,
    VoteTables {}
