title: {fr: Piment camerounais, en: Cameroon pepper sauce}
aliases: [pepe, sauce piment]
summary:
  fr: Purée de piments jaunes confite à l’huile, dont une pointe se pose au bord de chaque assiette.
  en: Yellow chillies puréed and cooked down in oil, a dab of which sits on the rim of every plate.
type: side
servings: 12
minutes: 30
frequency: everyday
keeps: 4
freezes: true
art: {vessel: bowl, plating: pool, sauce: smooth orange gold, toppings: [chilli yellow]}
ingredients:
  - 8 scotch_bonnet | jaunes | yellow
  - 2 tomato
  - 1 onion
  - 4 clove garlic
  - 2 calabash_nutmeg
  - 4 sprig basil
  - 100 ml vegetable_oil
  - 1 tsp salt
steps:
  - fr: Enfilez des gants, équeutez les piments et mixez-les avec les tomates, l’oignon, l’ail, le pèbè décortiqué et le basilic.
    en: Put on gloves, stem the Scotch bonnets and blend with the tomatoes, onion, garlic, shelled calabash nutmeg and basil.
  - fr: Fenêtre ouverte, faites évaporer la purée 8 min dans une casserole.
    en: With a window open, boil the purée dry in a saucepan for 8 min.
  - fr: Ajoutez l’huile et le sel et laissez confire 12 min à feu doux, jusqu’à ce que le gras remonte.
    en: Add the oil and salt and cook for 12 min over low heat, until the fat rises.
  - fr: Mettez en pot, gardez au réfrigérateur et consommez dans les quatre jours, ou congelez.
    en: Pot it, keep it in the fridge and use within four days, or freeze.
