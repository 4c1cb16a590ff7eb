title: {fr: Soupe de pattes de mouton, en: Sheep’s trotter soup}
summary:
  fr: Le bouillon collant et poivré du lendemain de la Tabaski, mangé au réveil avec du pain.
  en: The sticky, peppery broth of the day after Tabaski, eaten with bread on waking.
type: soup
meals: [breakfast, dinner]
servings: 4
minutes: 215
frequency: sometimes
occasions: [eid_adha]
keeps: 3
freezes: true
starch: {side: sn-pain, dish: {fr: Soupe de pattes de mouton, en: Sheep’s trotter soup}, alternatives: [et-dabo]}
art: {vessel: bowl, plating: pool, sauce: clear rust, toppings: [meat beige, chilli]}
ingredients:
  - 6 sheep_trotters | flambés et fendus | singed and split
  - 2 onion | hachés | chopped
  - 3 selim_pepper
  - 2 tomato
  - 4 clove garlic
  - 20 g ginger
  - 1 tbsp soumbala
  - 1 scotch_bonnet optional
  - 1 baguette for_starch
  - salt
steps:
  - fr: Grattez et brossez les pieds de mouton sous l’eau chaude, surtout entre les onglons.
    en: Scrape and scrub the sheep’s trotters under hot water, above all between the toes.
  - fr: Couvrez-les largement d’eau et ajoutez les oignons et le poivre de Selim écrasé. Écumez, puis laissez frémir 2 h 30 à couvert.
    en: Submerge them in water with the onions and crushed Selim pepper. Skim, then simmer under a lid for 2 h 30.
  - fr: Pilez les tomates, l’ail, le gingembre et le soumbala. Ajoutez-les avec le piment entier et du sel et cuisez 40 min, jusqu’à ce que le bouillon colle aux lèvres.
    en: Pound the tomatoes, garlic, ginger and locust beans. Add them with the whole Scotch bonnet and salt and cook for 40 min, until the broth sticks to the lips.
  - fr: Retirez les petits os.
    en: Pick out the small bones.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
