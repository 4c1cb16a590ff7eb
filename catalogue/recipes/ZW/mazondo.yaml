title: {fr: Mazondo, en: Mazondo}
aliases: [amangqina]
summary:
  fr: Pieds de bœuf cuits des heures jusqu’à coller aux lèvres, le déjeuner du samedi entre amis.
  en: Cow heels cooked for hours until they stick to the lips, Saturday lunch among friends.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 250
festive: true
frequency: sometimes
keeps: 3
freezes: true
goes_with: [zw-muriwo]
starch: {side: zw-sadza, dish: {fr: Mazondo, en: Mazondo}, alternatives: [zw-sadza-rezviyo]}
art: {vessel: clay, plating: beside, base: ball, sauce: smooth caramel, toppings: [chop beige]}
ingredients:
  - 1.4 kg cow_foot | nettoyé, en tronçons | cleaned and cut up
  - 4 clove garlic
  - 1 onion | haché | chopped
  - 2 tomato | râpées | grated
  - 1 tsp black_pepper
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - salt
steps:
  - fr: Ébouillantez le pied de bœuf, rincez-le, puis couvrez-le d’eau salée avec l’ail et laissez frémir 3 h 30, jusqu’à ce que les os se détachent.
    en: Scald the cow foot, rinse it, then cover with salted water, add the garlic and simmer for 3 h 30, until the bones come loose.
  - fr: Ajoutez l’oignon, les tomates et le poivre, et faites réduire 25 min à découvert, en sauce gélatineuse.
    en: Add the onion, tomatoes and black pepper, and reduce uncovered for 25 min, to a sticky gravy.
  - fr: Pendant ce temps, faites une bouillie avec l’eau mesurée et le tiers de la farine de maïs. Après 15 min d’ébullition, battez-y le reste de la farine et laissez cuire à couvert 5 min à feu doux.
    en: Meanwhile, make a porridge of the measured water and a third of the maize flour. Once it has boiled for 15 min, beat in the remaining flour and cook, covered, for 5 min over low heat.
    for_starch: true
  - fr: Servez très chaud avec ce sadza, avant que la sauce ne fige.
    en: Serve very hot with this sadza, before the gravy sets.
    for_starch: true
