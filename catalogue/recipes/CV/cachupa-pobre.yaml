title: {fr: Cachupa pobre, en: Cachupa pobre}
aliases: [cachupa de legumes]
summary:
  fr: La cachupa de semaine, ici aux seuls légumes, sans le poisson qu’on y met souvent. Le potiron fondu lie le maïs et les haricots.
  en: Weekday cachupa, here with vegetables only and none of the fish often added. Melted pumpkin binds the maize and beans.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 150
frequency: everyday
keeps: 3
freezes: true
advance:
  hours: 12
  fr: Couvrez d’eau le maïs concassé et les haricots blancs pour la nuit.
  en: Cover the samp and white beans with water for the night.
art: {vessel: bowl, plating: pool, sauce: beans yellow, toppings: [pumpkin, cabbage, carrot]}
ingredients:
  - 380 g samp
  - 220 g white_beans
  - 4 tbsp olive_oil
  - 2 onion | hachés | chopped
  - 4 clove garlic | haché | chopped
  - 2 tomato | concassées | chopped
  - 2 tsp paprika
  - 500 g pumpkin | en cubes | cubed
  - 300 g cabbage | en lanières | in strips
  - 2 carrot | en rondelles | sliced
  - salt
steps:
  - fr: Égouttez le maïs et les haricots, couvrez-les largement d’eau fraîche et faites bouillir fort 10 min. Laissez frémir 1 h 30, en les gardant immergés.
    en: Drain the samp and beans, cover with plenty of fresh water and boil hard for 10 min. Simmer for 1 h 30, keeping them submerged.
  - fr: Pendant ce temps, faites compoter les oignons, l’ail, les tomates et le paprika 12 min dans l’huile d’olive.
    en: Meanwhile, stew the onions, garlic, tomatoes and paprika in the olive oil for 12 min.
  - fr: Ajoutez ce refogado à la marmite avec le potiron, le chou, les carottes et du sel.
    en: Add this refogado to the pot with the pumpkin, cabbage, carrots and salt.
  - fr: Cuisez encore 35 min en remuant, jusqu’à ce que le bouillon soit jaune et lié.
    en: Cook for 35 min more, stirring, until the broth is yellow and thick.
