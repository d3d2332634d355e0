import {
  archiveItem,
  deleteItem,
  moveToAdditionalCare,
  unarchiveItem,
} from '../db/items/item-actions';
import { findDuplicate } from '../db/items/item-checks';
import { getItemDetail, listSuggestions } from '../db/items/item-detail';
import { countItemsByCategory, listItems } from '../db/items/item-lists';
import { saveItem } from '../db/items/save-item';
import { listTags, removeTag, renameTag } from '../db/items/tags';
import { api, defineAction, defineQuery } from './api';

export const denEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    countItemsByCategory: build.query(defineQuery(countItemsByCategory)),
    findDuplicate: build.query(defineQuery(findDuplicate)),
    getItemDetail: build.query(defineQuery(getItemDetail)),
    listItems: build.query(defineQuery(listItems)),
    listSuggestions: build.query(defineQuery(listSuggestions)),
    listTags: build.query(defineQuery(listTags)),

    saveItem: build.mutation(defineAction(saveItem)),
    archiveItem: build.mutation(defineAction(archiveItem)),
    unarchiveItem: build.mutation(defineAction(unarchiveItem)),
    deleteItem: build.mutation(defineAction(deleteItem)),
    moveToAdditionalCare: build.mutation(defineAction(moveToAdditionalCare)),
    renameTag: build.mutation(defineAction(renameTag)),
    removeTag: build.mutation(defineAction(removeTag)),
  }),
}).endpoints;
