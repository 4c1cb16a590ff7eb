title: {fr: Tapalapa au nyebbeh et à l’huile de palme, en: Tapalapa with palm oil nyebbeh}
summary:
  fr: Pain dense garni de haricots nature et d’une cuillerée de sauce rouge, le petit-déjeuner des gares routières.
  en: Dense bread filled with plain beans and a spoonful of red gravy, breakfast at bush-taxi stations.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 60
frequency: everyday
keeps: 0
goes_with: [sn-kinkeliba]
art: {vessel: board, plating: pile, toppings: [sandwich, beans cream]}
ingredients:
  - 150 g black_eyed_peas
  - 2 tbsp palm_oil
  - 2 onion | émincés | sliced
  - 0.5 scotch_bonnet optional | pilé | pounded
  - 0.5 lime
  - 1 baguette | tapalapa de préférence | tapalapa if possible
  - salt
steps:
  - fr: Cuisez le niébé à l’eau, 10 min à gros bouillons et 40 min à frémissement ; égouttez et salez.
    en: Cook the beans in water, 10 min at a hard boil and 40 min at a simmer; drain and season.
  - fr: Pendant ce temps, laissez les oignons et le piment fondre 15 min dans l’huile de palme avec un peu d’eau, puis pressez le citron vert.
    en: Meanwhile, let the onions and Scotch bonnet melt in the palm oil with a little water for 15 min, then squeeze in the lime.
  - fr: Remplissez la baguette de haricots et faites couler la sauce par-dessus.
    en: Fill the baguette with beans and let the gravy run over them.
