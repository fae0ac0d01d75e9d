import { InviteCodeForm } from './join/InviteCodeForm';
import { InviteLookup } from './join/InviteLookup';

export function JoinClubScreen({ navigation, route }) {
  const code = route.params?.code;
  const setCode = newCode => navigation.setParams({ code: newCode });

  return code ? (
    <InviteLookup code={code} onEnterCode={() => setCode(null)} />
  ) : (
    <InviteCodeForm onValidCode={setCode} />
  );
}
