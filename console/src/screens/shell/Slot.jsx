import { createContext, use } from 'react';

/**
 * @import { HostedDocument } from '@shared-compliance/contract/host/documents'
 * @import { Customer } from '@shared-compliance/contract/host/customers'
 * @import { LucideIcon } from 'lucide-react'
 * @import { ComponentType } from 'react'
 * @import { RouteObject } from 'react-router'
 */

/**
 * The places where one feature adds to another's page, and the props given there.
 * @typedef {object} Slots
 * @property {{}} attention Overview: an `AttentionRow`, or nothing.
 * @property {{}} overview Overview: a `Sheet` under what needs attention.
 * @property {{ document: HostedDocument }} documentNotices A `Notice` above a document.
 * @property {{ document: HostedDocument }} documentActions A button beside a document's title.
 * @property {{ document: HostedDocument }} documentPanels A `Sheet` under a document's details.
 * @property {{ customer: Customer }} customerActions A button beside a customer's name.
 * @property {{ customer: Customer }} customerPanels A `Sheet` under a customer's details.
 * @property {{}} companyPanels A `Sheet` under the company's details.
 */

/**
 * @typedef {object} Feature
 * @property {number} order Its place in the spine and in each slot.
 * @property {{ label: string, path: string, icon: LucideIcon, useCount?: () => number | undefined }} [nav]
 *   `useCount` is a hook that gives the number of things waiting.
 * @property {RouteObject[]} [routes] Relative to the company's address.
 * @property {{ [Name in keyof Slots]?: ComponentType<Slots[Name]> }} [slots]
 * @property {{ value: string, label: string, Panel: ComponentType }} [companyTab] A tab of the Company page,
 *   and what its flush sheet holds.
 */

export const FeaturesContext = createContext(/** @type {Feature[]} */ ([]));

/**
 * @template {keyof Slots} Name
 * @param {{ name: Name, props: Slots[Name] }} props
 */
export function Slot({ name, props }) {
  return use(FeaturesContext).map(({ slots }, index) => {
    const Part = /** @type {ComponentType<Slots[Name]> | undefined} */ (slots?.[name]);
    return Part && <Part key={index} {...props} />;
  });
}
