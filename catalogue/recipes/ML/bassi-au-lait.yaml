title: {fr: Bassi au lait, en: Bassi with milk}
summary:
  fr: Le couscous de mil séché que l’on garde en réserve, ramolli au lait le matin ou le soir.
  en: The dried millet couscous kept in store, softened with milk in the morning or evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
occasions: [suhoor]
keeps: 0
same_as: bf-couscous-de-mil-au-lait
art: {vessel: calabash, plating: pool, base: couscous beige}
ingredients:
  - 260 g millet_couscous | sec, précuit | dried, precooked
  - 1 l water
  - 80 g milk_powder
  - 40 g sugar
steps:
  - fr: Faites bouillir l’eau. Versez-en un tiers sur le couscous de mil et posez une assiette dessus pendant 8 min.
    en: Boil the water. Pour a third of it over the millet couscous and put a plate on top for 8 min.
  - fr: Dans le reste, un peu refroidi, dissolvez le lait en poudre et le sucre.
    en: Dissolve the milk powder and sugar in the rest, once it has cooled slightly.
  - fr: Émiettez le grain à la cuillère et noyez-le de ce lait.
    en: Break up the grain with a spoon and flood it with this milk.
