/** @import { ColumnMapping } from '@shared-compliance/contract/host/imports' */
/** @typedef {keyof ColumnMapping} Fact */

/**
 * Headings in the languages that suppliers and their CRMs export. A fact's first list names it for
 * certain. The second is used only when no column has a heading from the first.
 * @type {Record<Fact, [string, string]>}
 */
const HEADINGS = {
  email: [
    `email, emails, mail, email address, mail address, email id, contact email, customer email, work email,
     business email, primary email, email 1, email 1 value, email adresse, mailadresse, adresse email,
     adresse mail, courriel, correo, correo electrónico, indirizzo email, emailadres, e-post, adres email,
     e-posta, 邮箱, 电子邮箱, 电子邮件, 邮箱地址, 邮件地址, 电子邮件地址, 電子郵件, メール, メールアドレス, 이메일`,
    '',
  ],
  displayName: [
    `full name, display name, contact name, contact person, guest name, ansprechpartner, ansprechpartnerin,
     ansprechperson, kontaktperson, vollständiger name, vor- und nachname, nom complet, nombre completo,
     nombre y apellidos, nome completo, nome e cognome, contactpersoon, imię i nazwisko, ad soyad,
     姓名, 联系人, 联系人姓名, 氏名`,
    `name, names, contact, person, guest, recipient, kontakt, nom, nombre, contacto, nome, naam, namn, navn,
     名字, 名前, 이름`,
  ],
  firstName: ['first name, given name, forename, first, vorname, prénom, voornaam, förnamn, imię, 名', ''],
  lastName: [
    `last name, family name, surname, last, nachname, familienname, nom de famille, apellido, apellidos,
     cognome, sobrenome, achternaam, efternamn, nazwisko, 姓, 姓氏`,
    '',
  ],
  organisation: [
    `organisation, organization, organisation name, organization name, organization 1 name, org, org name,
     company, company name, account name, business name, employer, firm, firma, firmenname, unternehmen,
     société, entreprise, raison sociale, empresa, organización, compañía, razón social, azienda, società,
     organização, bedrijf, bedrijfsnaam, organisatie, företag, şirket, 公司, 公司名称, 单位, 单位名称, 组织,
     机构, 企业, 企业名称, 会社, 会社名, 회사`,
    'customer, customer name, client, account, business, kunde, kundenname, cliente, klant, 客户, 客户名称',
  ],
};

/** Letter case, accents, punctuation and a note in brackets do not matter. @param {string} heading */
const keyOf = (heading) =>
  heading
    .normalize('NFKD')
    .replace(/\([^()]*\)|\[[^[\]]*\]/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([fact, lists]) =>
    lists.flatMap((list, rank) =>
      (list ? list.split(',') : []).map((heading) => [
        keyOf(heading),
        { fact: /** @type {Fact} */ (fact), certain: rank === 0 },
      ]),
    ),
  ),
);

/** What a heading names. Of a bilingual one, such as "Firma / Company", any part will do. @param {string} heading */
export const meaningOf = (heading) =>
  heading.length > 80
    ? undefined
    : [heading, ...heading.split(/[/|]/)].map((part) => MEANINGS.get(keyOf(part))).find(Boolean);
