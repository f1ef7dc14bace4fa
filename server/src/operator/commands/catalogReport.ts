import type { CatalogReport } from '@certspar/core';
import type { Terminal } from '../terminal';

export function printCatalogReport({ print }: Terminal, report: CatalogReport): void {
  const { added, changed, unchanged, questionsSetAside, questionsBroughtBack } = report;
  for (const part of report.skipped) print(`Skipped ${part}`);
  for (const id of added) print(`Added ${id}`);
  for (const { id, changes } of changed) print([`Changed ${id}`, ...changes].join('\n  '));
  if (questionsSetAside > 0) print(`Questions set aside with their sections: ${questionsSetAside}`);
  if (questionsBroughtBack > 0) print(`Questions brought back: ${questionsBroughtBack}`);
  print(`${added.length} added, ${changed.length} changed, ${unchanged} unchanged.`);
}
