import {useRef, useState, type ReactElement} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import type {Item, MemberField, Version} from '../../services/generated/api';
import {listMissingFields, selectMemberFields} from '../../services/memberFields/memberFields';
import {formatFieldNames} from './fieldKinds';
import {FieldValuesSheet} from './FieldValuesSheet';

interface MissingFields {
  /**
   * Asks for the user's values that `item` needs and lacks. Resolves to whether it can now be sent,
   * once the sheet is gone, because iOS cannot present the share sheet before that.
   */
  requestValues: (item: Item, version: Version | undefined) => Promise<boolean>;
  /** Render this in the screen. */
  sheet: ReactElement;
}

export function useMissingFields(): MissingFields {
  const fields = useAppSelector(selectMemberFields);
  const [missingFields, setMissingFields] = useState<MemberField[]>([]);
  const [isVisible, setIsVisible] = useState(false);
  const request = useRef<{isSaved: boolean; resolve: (canSend: boolean) => void}>(undefined);

  async function requestValues(item: Item, version: Version | undefined): Promise<boolean> {
    const neededFields = listMissingFields(fields, item, version);
    if (neededFields.length === 0) {
      return true;
    }
    setMissingFields(neededFields);
    setIsVisible(true);
    return new Promise(resolve => {
      request.current?.resolve(false);
      request.current = {isSaved: false, resolve};
    });
  }

  const sheet = (
    <FieldValuesSheet
      visible={isVisible}
      title={`Add your ${formatFieldNames(missingFields)}`}
      message="This item sends people your own details. Add them once, and change them any time in Profile."
      saveLabel="Save and share"
      fields={missingFields}
      requiresValues
      onSaved={() => {
        if (request.current) {
          request.current.isSaved = true;
        }
      }}
      onClose={() => setIsVisible(false)}
      onClosed={() => request.current?.resolve(request.current.isSaved)}
    />
  );
  return {requestValues, sheet};
}
