import type { PublicProfile } from '@classbook/core/bookings/profile';
import { changedFields } from '@classbook/core/edits/change';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { Segments } from '../../components/common/Segments';
import { FormActions } from '../../components/form/FormActions';
import { updateAccount, useAccount } from '../../data/account';
import { describeProblem } from '../../data/problems';
import { previewProfile } from '../../data/profile';
import { decimalMark } from '../../device/locale';
import { announce } from '../../hooks/announcements';
import { useFormSave } from '../../hooks/useFormSave';
import type { Loadable } from '../../loadable';
import { useNavigate } from '../../navigation/routes';
import { ProfileView } from '../Public/ProfileView';
import { ProfileFields } from './ProfileFields';
import { profileFormSchema, valuesOf, type ProfileEntry } from './profileForm';
import { SharePanel } from './SharePanel';

type Panel = 'edit' | 'preview' | 'share';
type Preview = Omit<Loadable<PublicProfile>, 'retry'>;

const PANELS: { value: Panel; label: string }[] = [
  { value: 'edit', label: 'Edit' },
  { value: 'preview', label: 'Preview' },
  { value: 'share', label: 'Share' },
];
const NO_PREVIEW: Preview = { data: undefined, problem: null };

interface Props {
  saved: ProfileEntry;
  onSaved: (entry: ProfileEntry) => void;
}

function ProfileEditor({ saved, onSaved }: Props): ReactElement {
  const navigation = useNavigate();
  const { currency } = useAccount();
  const [panel, setPanel] = useState<Panel>(saved.published ? 'share' : 'edit');
  const [preview, setPreview] = useState(NO_PREVIEW);
  const schema = useMemo(() => profileFormSchema({ currency, decimalMark }), [currency]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: valuesOf(saved) });
  const { errors, isDirty, isSubmitting } = form.formState;
  // Only what she changed is sent, so that another device's changes stay.
  const { submit, isSaved } = useFormSave(
    form,
    (entry) => updateAccount(changedFields(saved, entry)),
    onSaved,
  );

  const showPreview = form.handleSubmit(
    async (entry) => {
      setPreview(NO_PREVIEW);
      setPanel('preview');
      // Not waited for, or the Save button would seem to be at work.
      void previewProfile(entry).then(
        (data) => setPreview({ data, problem: null }),
        (error: unknown) =>
          setPreview({ data: undefined, problem: describeProblem(error).message }),
      );
    },
    () => setPanel('edit'),
  );

  function save(): void {
    setPanel('edit');
    void submit();
  }

  return (
    <Screen
      title="Public profile"
      help="Clients need no account to see your profile, book a session or buy a ticket. They see only the classes that you mark public, and never a rate, a note or another client."
      onBack={navigation.goBack}
      footer={
        (panel === 'edit' || isDirty) && (
          <FormActions
            saveLabel="Save profile"
            errors={errors}
            busy={isSubmitting}
            onSave={save}
            onCancel={navigation.goBack}
          />
        )
      }
    >
      <Segments
        label="Show"
        value={panel}
        options={PANELS}
        onChange={(next) => (next === 'preview' ? void showPreview() : setPanel(next))}
      />
      {panel === 'edit' && <ProfileFields control={form.control} />}
      {panel === 'preview' && (
        <Loaded state={{ ...preview, retry: () => showPreview() }}>
          {(profile) => <ProfileView profile={profile} />}
        </Loaded>
      )}
      {panel === 'share' && <SharePanel onEdit={() => setPanel('edit')} />}
      <DiscardGuard isDirty={isDirty && !isSaved} />
    </Screen>
  );
}

export function ProfileEditorScreen(): ReactElement {
  const [{ saved, saves }, setLatest] = useState<{ saved: ProfileEntry; saves: number }>({
    saved: useAccount(),
    saves: 0,
  });

  function startAfresh(entry: ProfileEntry): void {
    announce({ message: 'Profile saved' });
    setLatest({ saved: entry, saves: saves + 1 });
  }

  return <ProfileEditor key={saves} saved={saved} onSaved={startAfresh} />;
}
