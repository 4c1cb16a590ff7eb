title: {fr: Semo, en: Semo}
aliases: [semovita, semolina swallow]
summary:
  fr: Pâte lisse de semoule de blé, au goût neutre, qui va avec toutes les sauces.
  en: A smooth, mild swallow of wheat semolina that suits every soup.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 360 g fine_semolina
  - 1.2 l water
steps:
  - fr: Délayez le tiers de la semoule dans un bol de l’eau froide. Faites bouillir le reste de l’eau, versez-y ce mélange et fouettez 2 min.
    en: Mix a third of the semolina into a bowlful of the cold water. Boil the remaining water, pour in the mixture and whisk for 2 min.
  - fr: Ajoutez peu à peu la semoule restante en tournant avec force, jusqu’à ce que la spatule tienne debout.
    en: Gradually add the remaining semolina, stirring hard, until the spatula stands upright.
  - fr: Aspergez d’un peu d’eau, couvrez 5 min à feu doux, puis lissez le semo d’un dernier tour et moulez-le en portions.
    en: Splash with a little water, cover for 5 min on low heat, then give the semo a last turn to smooth it and mould it into portions.
