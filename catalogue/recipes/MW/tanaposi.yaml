title: {fr: Tanaposi, en: Tanaposi}
aliases: [ndiwo za masamba]
summary:
  fr: Chou chinois des jardins de bas-fond sauté à la tomate, le dîner de saison sèche avec le nsima.
  en: Chinese cabbage from the wetland gardens fried with tomato, a dry-season dinner with nsima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
starch: {side: mw-nsima, dish: {fr: Tanaposi, en: Tanaposi}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy light_green, toppings: [tomato, onion]}
ingredients:
  - 340 g maize_flour for_starch
  - 1.2 l water for_starch | pour le nsima | for the nsima
  - 750 g pak_choi
  - 1 onion | haché | chopped
  - 3 tbsp vegetable_oil
  - 3 tomato | en dés | diced
  - salt
steps:
  - fr: Fouettez le tiers de la farine de maïs dans l’eau chaude et laissez bouillonner 10 min ; ajoutez le reste, battez et laissez cuire à couvert 8 min.
    en: Whisk a third of the maize flour into the hot water and let it bubble for 10 min; add the rest, beat and cook, covered, for 8 min.
    for_starch: true
  - fr: Émincez le pak choï. Faites revenir ses côtes avec l’oignon dans l’huile 4 min, puis les tomates 4 min.
    en: Shred the pak choi. Fry its stalks with the onion in the oil for 4 min, then the tomatoes for 4 min.
  - fr: Ajoutez le vert et du sel pour 2 min seulement.
    en: Add the leaves and salt for just 2 min.
