title: {fr: Djabadji, en: Djabadji}
aliases: [jabaji, diabadji, sauce oignon malienne]
summary:
  fr: Mouton mijoté dans des oignons pilés jusqu’à ce qu’ils deviennent sauce, servi à midi sur le riz.
  en: Mutton simmered in pounded onions until they become the sauce, served over rice at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 3
freezes: true
goes_with: [ml-lemouroudji]
starch: {side: ci-riz-blanc, dish: {fr: Djabadji, en: Djabadji}, alternatives: [gn-fonio-nature, ma-couscous-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: onion caramel, toppings: [meat, carrot, chilli]}
ingredients:
  - 650 g lamb | en morceaux | in pieces
  - 6 onion
  - 3 clove garlic
  - 2 tbsp vegetable_oil
  - 1 tomato | hachée | chopped
  - 2 bay_leaf
  - 0.5 tsp aniseed
  - 2 carrot | en tronçons | in chunks
  - 1 scotch_bonnet optional
  - 400 g rice for_starch
  - salt
steps:
  - fr: Pilez grossièrement les oignons avec l’ail et l’anis.
    en: Roughly pound the onions with the garlic and aniseed.
  - fr: Brunissez le mouton 10 min dans l’huile à feu vif. Ajoutez la tomate et la moitié des oignons et laissez-les attacher un peu, 8 min.
    en: Brown the lamb in the oil over high heat for 10 min. Add the tomato and half the onions and let them catch a little, 8 min.
  - fr: Couvrez d’eau, salez et cuisez 35 min avec le laurier. Ajoutez le reste des oignons, les carottes et le piment entier et mijotez 30 min, jusqu’à obtenir une sauce douce et épaisse.
    en: Cover with water, season and cook with the bay leaves for 35 min. Add the remaining onions, the carrots and whole Scotch bonnet and simmer for 30 min, to a sweet, thick sauce.
  - fr: Pendant ce temps, préparez le riz dans deux fois son volume d’eau salée, 18 min à couvert et à petit feu, pour le servir sous le djabadji.
    en: Meanwhile, cook the rice in twice its volume of salted water, 18 min under a lid on a low flame, to go under the djabadji.
    for_starch: true
