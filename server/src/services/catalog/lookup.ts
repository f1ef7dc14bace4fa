import type { Certification, Syllabus } from '@certspar/core';
import type { Db } from '../../db/connection';
import { findCertification, findSyllabus } from '../../db/queries/catalog/certifications';
import { found, Refusal } from '../../errors';

export async function requireSyllabus(db: Db, certId: string): Promise<Syllabus> {
  return found(await findSyllabus(db, certId), 'certification');
}

export const retiredCertification = () =>
  new Refusal(409, 'certification_retired', 'This certification is retired. Choose another.');

export async function requireActiveCertification(db: Db, certId: string): Promise<Certification> {
  const certification = found(await findCertification(db, certId), 'certification');
  if (!certification.active) throw retiredCertification();
  return certification;
}
