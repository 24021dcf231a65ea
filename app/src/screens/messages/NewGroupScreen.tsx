import type { Id } from '@hvac/core/records/common';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FormText } from '../../components/FormText';
import { Card } from '../../components/Layout';
import { required } from '../../components/fieldRules';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Checkbox } from '../../components/Toggle';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useNav } from '../../navigation/useNav';
import { createGroup, useColleagues } from '../../store/messages/messages';

interface Values {
  title: string;
  memberIds: Id[];
}

export default function NewGroupScreen(): ReactElement {
  const nav = useNav();
  const live = useColleagues();
  const { control, handleSubmit, formState } = useForm<Values>({ defaultValues: { title: '', memberIds: [] } });
  const { field, fieldState } = useController({
    control,
    name: 'memberIds',
    rules: { required: 'Choose at least one colleague.' },
  });
  const markSaved = useLeaveGuard(formState.isDirty);

  async function create({ title, memberIds }: Values): Promise<void> {
    const id = await createGroup(title, memberIds);
    markSaved();
    nav.replace('Thread', { id });
  }

  return (
    <Screen title="New group" footer={<Button variant="accent" label="Create group" onPress={handleSubmit(create)} />}>
      <FormText
        control={control}
        name="title"
        label="Group name"
        maxLength={60}
        rules={required('Give the group a name.')}
      />
      <Loaded live={live}>
        {(colleagues) => (
          <Field
            label="Members"
            hint="Only these people and you can read it. Members can't be changed later."
            error={fieldState.error?.message}
          >
            <Card gap="none">
              {colleagues.map(({ id, name }) => (
                <Checkbox
                  key={id}
                  label={name}
                  value={field.value.includes(id)}
                  onChange={(chosen) =>
                    field.onChange(chosen ? [...field.value, id] : field.value.filter((each) => each !== id))
                  }
                />
              ))}
            </Card>
          </Field>
        )}
      </Loaded>
    </Screen>
  );
}
