title: {fr: Bouillie de maïs au tamarin, en: Maize porridge with tamarind}
summary:
  fr: La bouillie vite faite avec la farine du tô, acidulée au tamarin, avant le départ pour l’école.
  en: A quick porridge made from the household’s tô flour, sharpened with tamarind, before leaving for school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [bf-samsa]
art: {vessel: calabash, plating: pool, base: porridge cream}
ingredients:
  - 180 g maize_flour | fine | fine
  - 20 g tamarind
  - 1.4 l water
  - 0.5 tsp ground_ginger
  - 70 g sugar
steps:
  - fr: Mettez un bol de l’eau de côté et faites bouillir le reste avec le tamarin et le gingembre. Repêchez fibres et noyaux avec une passoire.
    en: Set aside a bowl of the water and boil the rest with the tamarind and ginger. Scoop out the fibres and stones with a sieve.
  - fr: Délayez la farine de maïs dans le bol d’eau froide et versez-la en filet dans la casserole. Laissez cuire 10 min à petits bouillons, en tournant.
    en: Blend the maize flour into the bowl of cold water and trickle it into the pan. Let it bubble gently for 10 min, stirring.
  - fr: Ajoutez le sucre quand la bouillie voile le dos de la louche.
    en: Add the sugar when the porridge films the back of the ladle.
