title: {fr: Ginger beer de Sierra Leone, en: Salone ginger beer}
summary:
  fr: Infusion froide de gingembre et de girofle, ni gazeuse ni alcoolisée, de tous les baptêmes.
  en: A cold steep of ginger and cloves, neither fizzy nor alcoholic, poured at every naming ceremony.
type: drink
servings: 8
minutes: 10
frequency: sometimes
occasions: [ceremony, christmas, iftar]
keeps: 4
freezes: true
advance:
  hours: 8
  fr: Pilez le gingembre, couvrez-le de l’eau bouillante avec les clous de girofle et laissez infuser, au frais une fois refroidi.
  en: Pound the ginger, cover with the boiling water and the cloves and leave to steep, in the fridge once cool.
art: {vessel: glass, plating: pool, sauce: clear gold, toppings: [lime, ice]}
ingredients:
  - 200 g ginger
  - 10 cloves
  - 2 l water
  - 170 g sugar
  - 3 lime
steps:
  - fr: Passez l’infusion dans une étamine sans remuer le fond.
    en: Pass the infusion through muslin without disturbing the bottom.
  - fr: Ajoutez le sucre et le jus des citrons verts, qui la fait légèrement rosir.
    en: Add the sugar and the lime juice, which turns it faintly pink.
  - fr: "Goûtez : elle doit piquer la gorge. Servez très froid, en petits verres."
    en: "Taste: it should catch the throat. Serve very cold, in small glasses."
