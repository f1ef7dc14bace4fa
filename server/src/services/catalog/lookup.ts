import type { Certification, Syllabus } from '@certspar/core';
import type { Db } from '../../db/connection';
import { findCertification, findSyllabus } from '../../db/queries/certifications';
import { notFound, Refusal } from '../../errors';

export async function requireSyllabus(db: Db, certId: string): Promise<Syllabus> {
  const syllabus = await findSyllabus(db, certId);
  if (!syllabus) throw notFound('certification');
  return syllabus;
}

export const retiredCertification = () =>
  new Refusal(409, 'certification_retired', 'This certification is retired. Choose another.');

export async function requireActiveCertification(db: Db, certId: string): Promise<Certification> {
  const certification = await findCertification(db, certId);
  if (!certification) throw notFound('certification');
  if (!certification.active) throw retiredCertification();
  return certification;
}
