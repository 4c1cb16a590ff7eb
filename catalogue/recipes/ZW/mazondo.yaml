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
art: {vessel: clay, plating: beside, base: ball, sauce: smooth caramel, toppings: [chop beige]}
ingredients:
  - 1.4 kg cow_foot | nettoyé, en tronçons | cleaned and cut up
  - 4 clove garlic
  - 1 onion | haché | chopped
  - 2 tomato | râpées | grated
  - 1 tsp black_pepper
  - 320 g maize_flour
  - 1.1 l water
  - salt
steps:
  - fr: Ébouillantez le pied de bœuf, rincez-le, puis couvrez-le d’eau salée avec l’ail et laissez frémir 3 h 30, jusqu’à ce que les os se détachent.
    en: Scald the cow foot, rinse it, then cover with salted water, add the garlic and simmer for 3 h 30, until the bones come loose.
  - fr: Ajoutez l’oignon, les tomates et le poivre, et faites réduire 25 min à découvert, en sauce gélatineuse.
    en: Add the onion, tomatoes and black pepper, and reduce uncovered for 25 min, to a sticky gravy.
  - fr: Pendant ce temps, préparez une bouillie légère avec l’eau et une partie de la farine de maïs ; au bout de 15 min, durcissez-la avec le reste et laissez étuver.
    en: Meanwhile, make a light porridge of the water and some of the maize flour; after 15 min, stiffen it with the rest and leave it to steam.
  - fr: Servez très chaud avec ce sadza, avant que la sauce ne fige.
    en: Serve very hot with this sadza, before the gravy sets.
