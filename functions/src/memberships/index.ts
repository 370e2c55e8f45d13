import { defineSessionCallable } from '../core/callable';
import { redeemInviteCode } from './invite-codes';

export function createMembershipFunctions() {
  return {
    redeemInviteCode: defineSessionCallable('redeemInviteCode', redeemInviteCode),
  };
}
