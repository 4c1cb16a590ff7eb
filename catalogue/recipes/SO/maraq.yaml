title: {fr: Maraq, en: Maraq}
aliases: [fuud, maraq hilib ari]
summary:
  fr: Bouillon de chèvre aux légumes et à la coriandre, relevé de citron vert, qui ouvre ou fait le repas.
  en: Goat and vegetable broth with coriander and lime, which either opens the meal or is the meal.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
occasions: [iftar]
keeps: 3
goes_with: [so-basbaas]
starch: {side: et-dabo, dish: {fr: Maraq, en: Maraq}, alternatives: [so-canjeero-nature, so-soor-nature, mu-riz-blanc]}
art: {vessel: bowl, plating: pool, sauce: clear gold, toppings: [meat, cabbage, carrot, lime]}
ingredients:
  - 700 g goat | avec os | on the bone
  - 1 onion | haché | chopped
  - 2 carrot | en tronçons | in chunks
  - 2 potato | en cubes | cubed
  - 250 g cabbage | en lanières | shredded
  - 2 tsp xawaash
  - 4 clove garlic
  - 0.5 bunch fresh_coriander
  - 2 lime
  - 1.8 l water
  - 3 bread_roll for_starch
  - salt
steps:
  - fr: Mettez la viande de chèvre dans l’eau froide, portez à ébullition, écumez, ajoutez l’oignon et du sel et laissez frémir 1 h 15.
    en: Bring the goat to the boil in the cold water, skim, add the onion and salt and simmer for 1 h 15.
  - fr: Mettez les carottes, les pommes de terre, le chou et le xawaash et cuisez encore 25 min.
    en: Put in the carrots, potatoes, cabbage and xawaash and cook for a further 25 min.
  - fr: Broyez l’ail et la coriandre et laissez-les infuser 3 min dans la soupe.
    en: Crush the garlic and coriander and let them infuse in the soup for 3 min.
  - fr: Acidulez chaque bol de citron vert.
    en: Sour each bowl with lime.
  - fr: Servez avec les petits pains.
    en: Hand round the bread rolls.
    for_starch: true
