title: {fr: Pain de riz des cérémonies, en: Ceremonial rice balls}
aliases: [pain blanc, thiobbal, cobbal]
summary:
  fr: Boules de riz pilé au miel, partagées entre les invités des baptêmes et des fiançailles.
  en: Balls of pounded rice and honey, shared among the guests at naming days and betrothals.
type: dessert
servings: 8
minutes: 55
frequency: sometimes
occasions: [ceremony]
keeps: 0
advance:
  hours: 4
  fr: Faites tremper le riz lavé au réfrigérateur.
  en: Soak the washed rice in the fridge.
art: {vessel: calabash, plating: pile, toppings: [fritter white]}
ingredients:
  - 260 g rice
  - 70 g honey
  - 50 g sugar
  - 4 tbsp water
steps:
  - fr: Égouttez le riz, séchez-le 15 min sur un linge, puis pilez-le et tamisez-le en farine fine.
    en: Drain the rice, dry it on a cloth for 15 min, then pound and sift it to a fine powder.
  - fr: Remuez cette farine 10 min dans une poêle à feu moyen-doux, jusqu’à ce qu’elle soit brûlante et ne sente plus le cru, sans la colorer.
    en: Stir the powder in a pan over medium-low heat for 10 min, until piping hot and no longer raw-smelling, without colouring it.
  - fr: Repilez-la avec le sucre et le miel, en ajoutant l’eau jusqu’à ce qu’elle se tienne. Pressez en boules lisses, à manger le jour même.
    en: Pound it again with the sugar and honey, adding the water until it holds. Press into smooth balls, to be eaten that day.
