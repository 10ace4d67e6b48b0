import { skipAssignment } from '../src/controllers/assignmentController';

export function getServerStatuses(server) {
  return [...server.database.assignments.values()].map(({ status }) => status);
}

export async function skipOffline(device, ...assignmentIds) {
  await device.goOffline();
  for (const assignmentId of assignmentIds) {
    await device.run(skipAssignment(assignmentId, 'Closed'));
  }
}
