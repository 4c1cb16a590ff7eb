title: {fr: Assida bidha, en: White assida}
aliases: [assida blanche, assida arbi, عصيدة بيضاء]
summary:
  fr: Bouillie ferme de semoule à l’huile d’olive et au miel, le matin du Mouled ou d’une naissance.
  en: Firm semolina porridge with olive oil and honey, for the morning of Mawlid or of a birth.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
occasions: [ceremony]
keeps: 0
art: {vessel: clay, plating: pool, base: mash cream, toppings: [butter], finish: syrup}
ingredients:
  - 240 g fine_semolina
  - 950 ml water
  - 2.5 tbsp olive_oil
  - 4 tbsp honey
  - 0.5 tsp salt
steps:
  - fr: Versez la semoule en filet dans l’eau chaude salée, avant qu’elle ne bouille, en fouettant.
    en: Whisk the semolina in a thin stream into the hot salted water, before it boils.
  - fr: Travaillez à la spatule 18 min sur feu doux, jusqu’à obtenir une masse lisse qui se détache.
    en: Work it with a spatula over low heat for 18 min, to a smooth mass that pulls away.
  - fr: Étalez dans un plat avec une cuillère mouillée, creusez des fossettes et remplissez-les d’huile et de miel.
    en: Spread in a dish with a wet spoon, make dimples and fill them with the oil and honey.
