title: {fr: Sadza, en: Sadza}
aliases: [isitshwala, sadza rechibage]
summary:
  fr: Pâte de maïs blanc longuement mijotée avant d’être épaissie, le cœur du repas zimbabwéen.
  en: White maize meal given a long simmer before it is thickened, the heart of a Zimbabwean meal.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 0
same_as: mw-nsima
art: {vessel: clay, plating: pool, base: ball}
ingredients:
  - 360 g maize_flour | blanche | white
  - 1.2 l water
steps:
  - fr: Dans la marmite, faites une crème avec le tiers de la farine de maïs et un peu de l’eau, froide. Ajoutez le reste de l’eau, bouillante, en tournant sur le feu.
    en: In the pot, make a cream of a third of the maize flour and a little of the water, cold. Add the remaining water, boiling, as you stir over the heat.
  - fr: "Dès que de grosses bulles crèvent, couvrez et laissez mijoter 15 min : c’est ce qui ôte le goût de cru."
    en: "Once big bubbles burst, cover and simmer for 15 min: this is what takes away the raw taste."
  - fr: Incorporez la farine restante en plusieurs fois, en écrasant bien, puis laissez reposer 5 min à couvert sur feu très doux.
    en: Work in the remaining flour in several goes, mashing well, then rest it under the lid for 5 min on very low heat.
  - fr: Battez une dernière fois et dressez à la cuillère humide.
    en: Beat once more and dish up with a damp spoon.
