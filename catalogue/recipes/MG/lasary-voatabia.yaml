title: {fr: Lasary voatabia, en: Lasary voatabia}
aliases: [rougail tomate malgache]
summary:
  fr: Hachis cru de tomate et d’oignon vert, posé sur la table pour réveiller les plats gras.
  en: A raw relish of tomato and spring onion, set on the table to liven up rich dishes.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: bowl, plating: pool, sauce: chunky red, toppings: [tomato, chilli], finish: herbs}
ingredients:
  - 4 tomato | fermes | firm
  - 4 spring_onion
  - 5 g ginger
  - 1 bird_chilli optional
  - 0.5 lime
  - salt
steps:
  - fr: Épépinez les tomates et taillez-les en dés minuscules. Ciselez les oignons verts.
    en: Seed the tomatoes and cut them into minute dice. Snip the spring onions.
  - fr: Écrasez le gingembre et le piment oiseau avec du sel et mouillez du jus de citron vert.
    en: Crush the ginger and bird’s eye chilli with salt and moisten with the lime juice.
  - fr: Mélangez le tout 5 min avant le repas, pas plus tôt, pour que la tomate reste ferme.
    en: Mix everything 5 min before the meal, no sooner, so the tomato stays firm.
