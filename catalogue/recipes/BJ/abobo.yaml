title: {fr: Abobo et gari, en: Abobo with gari}
aliases: [abôbô, haricot gari]
summary:
  fr: Niébé nature, gari et filet d’huile rouge parfumée, le déjeuner bon marché des apprentis et des écoliers.
  en: Plain beans, gari and a thread of scented palm oil, the cheap lunch of apprentices and schoolchildren.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
goes_with: [cm-plantains-frits]
art: {vessel: enamel, plating: beside, base: couscous cream, sauce: beans beige orange, toppings: [onion]}
ingredients:
  - 340 g black_eyed_peas
  - 100 g gari
  - 3 tbsp palm_oil | zomi | zomi
  - 1 onion
  - 2 clove garlic
  - 1 bay_leaf
  - 0.5 tsp chilli_powder optional
  - salt
steps:
  - fr: Mettez le niébé dans quatre fois son volume d’eau et faites-le bouillir à plein feu 10 min.
    en: Put the black-eyed beans in four times their volume of water and boil at full heat for 10 min.
  - fr: Ajoutez l’ail et le laurier et laissez mijoter 50 min, jusqu’à ce que les grains baignent dans un jus court. Salez à la fin.
    en: Add the garlic and bay leaf and simmer for 50 min, until the beans sit in a little thick liquor. Season at the end.
  - fr: Faites revenir l’oignon haché 5 min dans l’huile de palme et jetez-y le piment hors du feu.
    en: Let the chopped onion sizzle in the palm oil for 5 min and throw in the chilli powder off the heat.
  - fr: Couvrez chaque assiette de gari, versez l’huile dessus et mélangez en mangeant.
    en: Cover each plateful with gari, pour the oil on top and mix as you eat.
