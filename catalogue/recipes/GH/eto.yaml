title: {fr: Eto de plantain, en: Plantain eto}
aliases: [etor, ɛtɔ]
summary:
  fr: Plantain écrasé à l’huile rouge, couronné d’œufs et d’arachides, offert aux mariées et pour les anniversaires.
  en: Plantain mashed with red oil and crowned with eggs and peanuts, given to brides and on birthdays.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
occasions: [ceremony]
keeps: 0
art: {vessel: clay, plating: crown, base: mash gold, toppings: [egg, avocado, peanut]}
ingredients:
  - 4 ripe_plantain | à peine mûres | barely ripe
  - 4 egg
  - 1 onion
  - 2 green_chilli optional
  - 60 g roasted_peanuts
  - 3 tbsp palm_oil
  - 1 avocado optional
  - salt
steps:
  - fr: Cuisez les plantains pelés et tronçonnés 15 min à l’eau, avec les œufs, à retirer au bout de 10 min.
    en: Boil the peeled plantains in chunks for 15 min, along with the eggs, which come out after 10 min.
  - fr: Pendant ce temps, écrasez l’oignon, les piments, du sel et la moitié des arachides dans un grand mortier.
    en: Meanwhile, grind the onion, chillies, salt and half the peanuts in a large mortar.
  - fr: Ajoutez les plantains chauds un par un, en les écrasant, puis l’huile de palme chauffée.
    en: Add the hot plantains a piece at a time, mashing as you go, then the heated palm oil.
  - fr: Décorez des œufs écalés, de l’avocat tranché et du reste des arachides.
    en: Decorate with the shelled eggs, sliced avocado and remaining peanuts.
