import { type Actor, type ActorName, actors } from './estate';

export const NOBODY: ActorName[] = [];
export const OWNER_ONLY: ActorName[] = ['owner'];
export const UNIT_MEMBERS: ActorName[] = ['owner', 'housemate'];
export const PROJECT_MEMBERS: ActorName[] = ['owner', 'housemate', 'otherUnit'];
export const SIGNED_IN_USERS: ActorName[] = ['owner', 'housemate', 'otherUnit', 'otherProject'];

/** Resolves to false on `permission-denied`, and rejects on any other error. */
function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error) => {
      if (error.code === 'permission-denied') return false;
      throw error;
    },
  );
}

/** Sends the request as every actor. The owner goes last, so that its write does not affect the other requests. */
export async function getAllowedActors(sendRequest: (actor: Actor) => Promise<unknown>): Promise<string[]> {
  const allowedNames = [];
  for (const [name, actor] of Object.entries(actors).reverse()) {
    if (await isAllowed(sendRequest(actor))) allowedNames.unshift(name);
  }
  return allowedNames;
}
