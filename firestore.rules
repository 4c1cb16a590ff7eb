rules_version = '2';

// Whatever is not matched here (links, quotas, tombstones, summaries, popularity) is for the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives revocation and deletion by up to an hour; the tombstone refuses it.
    function isSessionValid(tombstonePath) {
      return !exists(tombstonePath)
        || (!get(tombstonePath).data.get('deleted', false)
          && request.auth.token.auth_time >= get(tombstonePath).data.get('valid_after', 0));
    }

    function hasSession() {
      return request.auth != null
        && isSessionValid(/databases/$(database)/documents/tombstones/$(request.auth.uid));
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && hasSession();
    }

    // `role`, `household_id` and `habits` are outside the profile's allow-list: only the server writes them.
    function getOwnProfile() {
      return get(/databases/$(database)/documents/profiles/$(request.auth.uid)).data;
    }

    function isEditor() {
      return hasSession() && getOwnProfile().get('role', 'cook') == 'editor';
    }

    function isInHouseholdOf(ownerId) {
      return isUser(ownerId) || (hasSession() && getOwnProfile().get('household_id', null) == ownerId);
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
    }

    function isServerTimeIfChanged(field) {
      return !getChangedKeys().hasAny([field]) || request.resource.data[field] == request.time;
    }

    function isIntBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isServings(value) {
      return isIntBetween(value, 1, 12);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isListOf(value, allowedValues) {
      return value is list && value.size() <= allowedValues.size() && value.hasOnly(allowedValues);
    }

    // Rules cannot loop. A list survives join-then-split only if every element is a string.
    function isTextList(value, maxCount, maxLength) {
      return value is list && value.size() <= maxCount
        && (value.size() == 0
          || (value.join('\n').split('\n') == value
            && !value.join('\n').matches('(?s).*[^\n]{' + string(maxLength + 1) + '}.*')));
    }

    // Last write wins. A timestamp in the future would block later writes, so it is refused.
    function isLatestEdit() {
      let updatedAt = request.resource.data.get('updated_at', 0);
      return updatedAt is number
        && updatedAt >= (resource == null ? 0 : resource.data.get('updated_at', 0))
        && updatedAt <= request.time.toMillis() + 60000
        && isServerTimeIfChanged('synced_at');
    }

    match /profiles/{userId} {
      function isValidMealRule(rule) {
        return rule.keys().hasOnly(['max_minutes', 'is_light', 'starch'])
          && isIntBetween(rule.get('max_minutes', 30), 10, 240)
          && rule.get('is_light', false) is bool
          && rule.get('starch', 'rice') in ['rice', 'millet', 'couscous', 'pasta', 'bread', 'maize', 'sorghum', 'plantain', 'yam', 'cassava', 'potato'];
      }

      function isValidBudget(profile) {
        let country = profile.get('shopping_country', null);
        let budget = profile.get('weekly_budget', null);
        return (country == null || country.matches('[A-Z]{2}'))
          && isQuantity(budget) && budget != 0
          && profile.get('budget_period', 'week') in ['day', 'week']
          && profile.get('hides_prices', false) is bool;
      }

      function isValidRhythm(profile) {
        let mealRules = profile.get('meal_rules', {});
        return mealRules.keys().hasOnly(['breakfast', 'lunch', 'dinner'])
          && isValidMealRule(mealRules.get('breakfast', {}))
          && isValidMealRule(mealRules.get('lunch', {}))
          && isValidMealRule(mealRules.get('dinner', {}))
          && profile.get('menu_style', 'home') in ['discovery', 'home']
          && isIntBetween(profile.get('discovery_count', 2), 0, 7)
          && profile.get('appetite', 'normal') in ['small', 'normal', 'large']
          && isListOf(profile.get('cooking_days', []), [0, 1, 2, 3, 4, 5, 6])
          && isIntBetween(profile.get('pot_meal_count', 3), 2, 7)
          && isTextList(profile.get('skipped_slots', []), 21, 11)
          && isListOf(profile.get('avoided_tags', []), ['gluten', 'milk', 'egg', 'sesame', 'alcohol'])
          && profile.get('chilli_aside', false) is bool
          && profile.get('fewer_repeats', false) is bool
          && profile.get('short_list', false) is bool
          && profile.get('ramadan', false) is bool;
      }

      function isValidProfile(profile) {
        return getChangedKeys().hasOnly([
            'household_size', 'diet_flags', 'disliked', 'favourite_countries', 'locale', 'created_at',
            'skipped_slots', 'meal_rules', 'menu_style', 'discovery_count', 'fewer_repeats', 'short_list',
            'ramadan', 'avoided_tags', 'hidden_recipe_ids', 'chilli_aside', 'appetite', 'cooking_days',
            'pot_meal_count', 'shopping_country', 'weekly_budget', 'budget_period', 'hides_prices'
          ])
          && isServings(profile.household_size)
          && isListOf(profile.get('diet_flags', []), ['vegetarian', 'no_pork', 'no_fish', 'no_nuts', 'light'])
          && isTextList(profile.get('disliked', []), 30, 40)
          && isListOf(profile.favourite_countries, 'AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG ER ET GA GH GM GN GQ GW KE KM LR LS LY MA MG ML MR MU MW MZ NA NE NG RW SC SD SL SN SO SS ST SZ TD TG TN TZ UG ZA ZM ZW'.split(' '))
          && profile.favourite_countries.size() >= 1
          && isValidRhythm(profile)
          && isValidBudget(profile)
          && isTextList(profile.get('hidden_recipe_ids', []), 500, 80)
          && profile.get('locale', 'fr') in ['fr', 'en']
          && profile.get('created_at', request.time) is timestamp;
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isValidProfile(request.resource.data);
    }

    // Every comparison with NaN is false, so the range also refuses NaN.
    function isQuantity(value) {
      return value == null || (value is number && value >= 0 && value <= 1000000000);
    }

    function isId(value) {
      return value.matches('[a-z][A-Za-z0-9_-]{0,99}');
    }

    function isCategory(value) {
      return value in ['produce', 'meat_fish', 'grains_starch', 'dairy_eggs', 'spices_condiments', 'oils', 'canned_dry', 'other'];
    }

    function isPurchase(content) {
      let days = content.quantities;
      return content.keys().hasOnly(['kind', 'item_id', 'quantities'])
        && isId(content.item_id)
        && days.keys().hasOnly(['0', '1', '2', '3', '4', '5', '6'])
        && isQuantity(days.get('0', null)) && isQuantity(days.get('1', null)) && isQuantity(days.get('2', null))
        && isQuantity(days.get('3', null)) && isQuantity(days.get('4', null)) && isQuantity(days.get('5', null))
        && isQuantity(days.get('6', null));
    }

    function isClearing(content) {
      return content.keys().hasOnly(['kind', 'item_id', 'days', 'cleared'])
        && isId(content.item_id)
        && isListOf(content.days, [0, 1, 2, 3, 4, 5, 6])
        && content.cleared is bool;
    }

    function isTypedItem(content) {
      return content.keys().hasOnly(['kind', 'item_id', 'text', 'key', 'quantity', 'unit', 'category', 'week_start', 'removed'])
        && isId(content.item_id)
        && isText(content.text, 80)
        && (content.key == null || isId(content.key))
        && isQuantity(content.quantity)
        && isId(content.unit)
        && isCategory(content.category)
        && content.week_start.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && content.removed is bool;
    }

    function isStaples(content) {
      return content.keys().hasOnly(['kind', 'keys', 'is_staple'])
        && isTextList(content['keys'], 1000, 40)
        && content.is_staple is bool;
    }

    function isPaidPrice(content) {
      return content.keys().hasOnly(['kind', 'key', 'country', 'per_kilogram'])
        && isId(content.key)
        && content.country.matches('[A-Z]{2}')
        && isQuantity(content.per_kilogram);
    }

    // Nobody writes another person's document, only their own below the owner's plan or household.
    function isOwnSharedDocument(ownerId, documentId) {
      return isInHouseholdOf(ownerId)
        && request.resource.data.user_id == request.auth.uid
        && (resource == null || resource.data.user_id == request.auth.uid)
        && documentId[0:request.auth.uid.size() + 1] == request.auth.uid + '_';
    }

    function isOwnEntry(ownerId, entryId) {
      return isOwnSharedDocument(ownerId, entryId)
        && request.resource.data.keys().hasOnly(['user_id', 'content', 'updated_at', 'synced_at'])
        && isLatestEdit();
    }

    match /households/{ownerId} {
      allow get: if isInHouseholdOf(ownerId);

      match /entries/{entryId} {
        function isValidContent(content) {
          return content.kind == 'purchase' ? isPurchase(content)
            : content.kind == 'clearing' ? isClearing(content)
            : content.kind == 'typed_item' ? isTypedItem(content)
            : content.kind == 'price' ? isPaidPrice(content)
            : content.kind == 'staples' && isStaples(content);
        }

        allow read: if isInHouseholdOf(ownerId);
        allow create, update: if isOwnEntry(ownerId, entryId) && isValidContent(request.resource.data.content);
      }
    }

    match /catalogue/{partId} {
      allow read: if hasSession();
    }

    match /prices/{country} {
      allow get: if hasSession();
    }

    match /recipes/{recipeId} {
      allow read: if (hasSession() && resource.data.status == 'verified') || isEditor();

      match /{subcollection}/{rowId} {
        allow read: if subcollection in ['ingredients', 'steps']
          && ((hasSession() && get(/databases/$(database)/documents/recipes/$(recipeId)).data.status == 'verified')
            || isEditor());
      }
    }

    match /family_recipes/{recipeId} {
      function getHouseholdOwnerId(userId) {
        return get(/databases/$(database)/documents/profiles/$(userId)).data.get('household_id', userId);
      }

      allow get: if isInHouseholdOf(getHouseholdOwnerId(resource.data.user_id));
    }

    match /plans/{planId} {
      // The id is "<uid>_<YYYY-MM-DD>", so ownership needs no look-up and holds before the plan exists.
      function getOwnerId() {
        return planId[0:planId.size() - 11];
      }

      function isPlanStored() {
        return exists(/databases/$(database)/documents/plans/$(planId));
      }

      allow get: if isInHouseholdOf(getOwnerId());
      allow list: if isUser(resource.data.user_id);

      match /slots/{slotId} {
        allow read: if isInHouseholdOf(getOwnerId());
        allow update: if isUser(getOwnerId())
          && getChangedKeys().hasOnly(['locked', 'servings', 'synced_at'])
          && request.resource.data.locked is bool
          && isServings(request.resource.data.servings)
          && isServerTimeIfChanged('synced_at');
      }

      match /items/{itemId} {
        function isManualItem(item) {
          return item.keys().hasOnly(['plan_id', 'key', 'name', 'quantity', 'unit', 'category', 'manual', 'checked', 'updated_at', 'synced_at'])
            && item.manual == true
            && item.get('plan_id', planId) == planId
            && item.name.keys().hasOnly(['fr', 'en'])
            && isText(item.name.get('fr', ''), 80) && isText(item.name.get('en', ''), 80)
            && (item.get('key', null) == null || isId(item.key))
            && isQuantity(item.get('quantity', null))
            && isId(item.get('unit', 'piece'))
            && isCategory(item.category);
        }

        function isOwnTick() {
          return isUser(getOwnerId()) && request.resource.data.checked is bool && isLatestEdit();
        }

        allow read: if isInHouseholdOf(getOwnerId());
        allow create: if isOwnTick() && isPlanStored() && isManualItem(request.resource.data);
        allow update: if isOwnTick() && getChangedKeys().hasOnly(['checked', 'updated_at', 'synced_at']);
        allow delete: if isUser(getOwnerId()) && resource.data.manual == true;
      }

      match /purchases/{entryId} {
        function isValidContent(content) {
          return content.kind == 'purchase' ? isPurchase(content) : content.kind == 'clearing' && isClearing(content);
        }

        allow read: if isInHouseholdOf(getOwnerId());
        allow create, update: if isOwnEntry(getOwnerId(), entryId) && isPlanStored()
          && isValidContent(request.resource.data.content);
      }

      match /proposals/{proposalId} {
        function isValidProposal(proposal) {
          return proposal.keys().hasOnly(['user_id', 'day', 'meal', 'recipe_id'])
            && proposal.day is int && proposal.day >= 0 && proposal.day <= 6
            && proposal.meal in ['breakfast', 'lunch', 'dinner']
            && isText(proposal.recipe_id, 160)
            && proposalId == request.auth.uid + '_' + string(proposal.day) + '_' + proposal.meal;
        }

        allow read: if isInHouseholdOf(getOwnerId());
        allow create, update: if isOwnSharedDocument(getOwnerId(), proposalId) && isPlanStored()
          && isValidProposal(request.resource.data);
      }
    }

    // A document that does not exist has no user_id; the id's prefix then names its owner.
    function canGetOwnDocument(documentId) {
      return resource == null
        ? hasSession() && documentId[0:request.auth.uid.size() + 1] == request.auth.uid + '_'
        : isUser(resource.data.user_id);
    }

    // A favourite or a note: one document per user and recipe, with one field of its own.
    function isOwnRecipeEntry(documentId, ownField) {
      let entry = request.resource.data;
      return isUser(entry.user_id)
        && (resource == null || resource.data.user_id == entry.user_id)
        && isText(entry.recipe_id, 160)
        && documentId == entry.user_id + '_' + entry.recipe_id
        && entry.keys().hasOnly(['user_id', 'recipe_id', ownField, 'created_at', 'updated_at', 'synced_at'])
        && entry.get('created_at', request.time) is timestamp
        && isLatestEdit();
    }

    match /favourites/{favouriteId} {
      allow get: if canGetOwnDocument(favouriteId);
      allow list: if isUser(resource.data.user_id);
      allow create, update: if isOwnRecipeEntry(favouriteId, 'saved') && request.resource.data.get('saved', true) is bool;
    }

    match /notes/{noteId} {
      allow get: if canGetOwnDocument(noteId);
      allow list: if isUser(resource.data.user_id);
      allow create, update: if isOwnRecipeEntry(noteId, 'text') && isText(request.resource.data.text, 1000);
    }

    match /views/{viewId} {
      // The id holds the server's day number, which allows one view per user, recipe and day.
      function isValidView(view) {
        return isUser(view.user_id)
          && view.keys().hasOnly(['user_id', 'recipe_id', 'at'])
          && view.at == request.time
          && viewId == view.user_id + '_' + view.recipe_id + '_' + string(int(request.time.toMillis() / 86400000))
          && get(/databases/$(database)/documents/recipes/$(view.recipe_id)).data.status == 'verified';
      }

      allow read: if isUser(resource.data.user_id);
      allow create: if isValidView(request.resource.data);
    }

    match /messages/{messageId} {
      allow read: if isUser(resource.data.user_id);
    }
  }
}
