title: {fr: Omo tuo, en: Omo tuo}
aliases: [rice balls, emo tuo]
summary:
  fr: Boules de riz moelleuses que les chop bars servent le dimanche dans la soupe d’arachide ou de noix de palme.
  en: Soft rice balls that chop bars serve on Sundays in groundnut or palm nut soup.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 360 g rice | parfumé, non étuvé | fragrant, not parboiled
  - 1.1 l water
  - 0.5 tsp salt
steps:
  - fr: Cuisez le riz dans l’eau avec le sel 25 min, à demi couvert, jusqu’à ce qu’il soit collant et trop cuit.
    en: Cook the rice in the water with the salt for 25 min, half covered, until sticky and overdone.
  - fr: Battez-le 4 min à la spatule sur feu doux pour que les grains se soudent.
    en: Beat it with a spatula over low heat for 4 min so that the grains bind.
  - fr: Faites tourner chaque grosse cuillerée dans un bol mouillé jusqu’à obtenir une boule bien ronde.
    en: Swirl each big spoonful round a wet bowl until it forms a neat ball.
