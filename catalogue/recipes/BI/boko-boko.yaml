title: {fr: Boko boko, en: Boko boko}
aliases: [boko boko harees]
summary:
  fr: Blé et poulet battus en une purée épaisse, le plat de fête des quartiers swahilis de Bujumbura.
  en: Wheat and chicken beaten to a thick porridge, the feast dish of Bujumbura’s Swahili quarters.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 90
festive: true
frequency: regional
occasions: [eid_fitr, iftar, ceremony]
keeps: 2
freezes: true
art: {vessel: clay, plating: pool, base: mash beige, toppings: [onion caramel]}
ingredients:
  - 450 g bulgur
  - 600 g chicken_breast
  - 200 g chicken_gizzard
  - 3 onion
  - 2 tsp turmeric
  - 1 tbsp sugar
  - 5 tbsp ghee
  - 1.7 l water
  - salt
steps:
  - fr: Faites cuire le boulgour et les blancs de poulet 1 h à feu doux dans l’eau salée, avec un tiers des oignons râpés. La viande doit être cuite à cœur.
    en: Cook the bulgur and chicken breasts for 1 h over low heat in the salted water, with a third of the onions, grated. The meat must be cooked through.
  - fr: Pendant ce temps, laissez mijoter les gésiers hachés 50 min avec le curcuma, le sucre et de l’eau à hauteur.
    en: Meanwhile, simmer the chopped gizzards for 50 min with the turmeric, sugar and water to cover.
  - fr: Effilochez le poulet et battez-le 8 min avec le blé et la moitié du beurre clarifié, jusqu’à obtenir une pâte filandreuse.
    en: Shred the chicken and beat it for 8 min with the wheat and half the ghee, to a stringy paste.
  - fr: Faites brunir le reste des oignons 10 min dans l’autre moitié, et versez-les sur le boko boko avec la sauce jaune.
    en: Brown the remaining onions for 10 min in the other half, and pour them over the boko boko with the yellow sauce.
