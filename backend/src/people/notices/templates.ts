import type {Language, LocalizedText} from '@kushalam/domain/language';

/** A localized value is resolved in each recipient's language. */
export type TemplateVariables<Name extends string> = Record<
  Name,
  string | LocalizedText
>;

/** A named text with one render function per language. */
export type Template<Name extends string, Text> = {name: string} & Record<
  Language,
  (variables: Record<Name, string>) => Text
>;

export interface NoticeText {
  title: string;
  body: string;
}

export type NoticeTemplate<Name extends string = never> = Template<
  Name,
  NoticeText
>;

/** An SMS names the patient and carries no test name, result or diagnosis, in text or variables. */
export type SmsTemplate<Name extends string = never> = Template<Name, string>;

/** A template bound to its variables. */
export interface Message<Text> {
  templateName: string;
  render(language: Language): {text: Text; variables: Record<string, string>};
}

export function createMessage<Name extends string, Text>(
  template: Template<Name, Text>,
  variables: TemplateVariables<NoInfer<Name>>,
): Message<Text> {
  return {
    templateName: template.name,
    render(language) {
      const entries = Object.entries<string | LocalizedText>(variables).map(
        ([name, value]) => [
          name,
          typeof value === 'string' ? value : value[language],
        ],
      );
      const resolved = Object.fromEntries(entries) as Record<Name, string>;
      return {text: template[language](resolved), variables: resolved};
    },
  };
}

const SMS_PREFIX: LocalizedText = {en: 'Kushalam', hi: 'कुशलम', te: 'కుశలం'};
const FULL_STOP: LocalizedText = {en: '.', hi: '।', te: '.'};

/** Reuses a notice's words as an SMS. Only for a notice that holds no health data. */
export function toSmsMessage(notice: Message<NoticeText>): Message<string> {
  return {
    templateName: notice.templateName,
    render(language) {
      const {text, variables} = notice.render(language);
      return {
        text: `${SMS_PREFIX[language]}: ${text.title}${FULL_STOP[language]} ${text.body}`,
        variables,
      };
    },
  };
}
