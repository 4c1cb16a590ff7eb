title: {fr: Chips de fruit à pain, en: Breadfruit chips}
aliases: [chips friyapen]
summary:
  fr: Fines lamelles de fruit à pain frites, grignotées l’après-midi ; qui en mange reviendra aux îles, dit-on.
  en: Thin fried slices of breadfruit for the afternoon; whoever eats it will return to the islands, they say.
type: snack
servings: 6
minutes: 50
frequency: sometimes
keeps: 3
art: {vessel: basket, plating: pile, toppings: [chips gold]}
ingredients:
  - 800 g breadfruit | ferme | firm
  - 750 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Coupez le fruit à pain en quartiers, pelez-les, ôtez le cœur et tranchez-les à la mandoline.
    en: Quarter the breadfruit, peel it, cut out the core and slice on a mandoline.
  - fr: Faites tremper les lamelles 15 min dans de l’eau froide, puis séchez-les une à une.
    en: Soak the slices in cold water for 15 min, then dry them one by one.
  - fr: Faites-les frire 4 min par fournée dans l’huile à 170 °C, jusqu’à ce qu’elle cesse de bouillonner. Égouttez et salez.
    en: Fry in the oil at 170 °C for 4 min per batch, until it stops bubbling. Drain and season.
