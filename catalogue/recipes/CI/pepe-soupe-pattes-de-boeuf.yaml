title: {fr: Pépé soupe de pattes de bœuf, en: Cow foot pépé soupe}
aliases: [soupe de pattes, pèpè soupe]
summary:
  fr: Bouillon brûlant et gélatineux que les noctambules d’Abidjan prennent à l’aube avec du pain.
  en: A scorching, gelatinous broth that Abidjan’s night owls take at dawn with bread.
type: soup
meals: [breakfast, dinner]
servings: 4
minutes: 200
frequency: sometimes
keeps: 3
freezes: true
starch: {side: sn-pain, dish: {fr: Pépé soupe de pattes de bœuf, en: Cow foot pépé soupe}, alternatives: [ci-attieke-nature, ci-riz-blanc]}
art: {vessel: bowl, plating: pool, sauce: clear rust, toppings: [meat tan, chilli, bread_slice]}
ingredients:
  - 1.2 kg cow_foot | nettoyé, en tronçons | cleaned and cut up
  - 2 onion
  - 3 tomato
  - 30 g ginger
  - 4 clove garlic
  - 2 scotch_bonnet
  - 3 selim_pepper
  - 2.2 l water
  - 1 baguette for_starch
  - salt
steps:
  - fr: Blanchissez le pied de bœuf 10 min, puis rincez-le en retirant les éclats d’os.
    en: Blanch the cow foot for 10 min, then rinse it and pick out any bone splinters.
  - fr: Cuisez-le 2 h 30 à couvert dans l’eau salée avec le poivre de Selim concassé, l’ail et le gingembre pilés.
    en: Simmer it, covered, for 2 h 30 in the salted water with the cracked Selim pepper and the pounded garlic and ginger.
  - fr: Ajoutez les tomates, les oignons et les piments écrasés. Poursuivez 30 min à découvert, jusqu’à ce que la peau se coupe à la cuillère.
    en: Add the crushed tomatoes, onions and Scotch bonnets. Go on for 30 min uncovered, until a spoon cuts the skin.
  - fr: Dégraissez et servez très chaud.
    en: Skim off the fat and serve very hot.
  - fr: Coupez la baguette en tronçons, à tremper dans le bouillon.
    en: Cut the baguette into lengths for dunking in the broth.
    for_starch: true
