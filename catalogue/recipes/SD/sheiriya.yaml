title: {fr: Cheïriya, en: Sheiriya}
aliases: [shaaria, vermicelles sucrés soudanais, شعيرية]
summary:
  fr: Vermicelles grillés et sucrés, servis secs au milieu des plats salés du repas du matin.
  en: Toasted sweet vermicelli, served dry among the savoury dishes of the morning meal.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
keeps: 1
goes_with: [sd-shai-laban]
same_as: tz-tambi
art: {vessel: enamel, plating: crown, base: noodles caramel, toppings: [raisin, coconut]}
ingredients:
  - 200 g vermicelli
  - 2 tbsp vegetable_oil
  - 380 ml water | chaude | hot
  - 3 cardamom | gousses | pods
  - 70 g sugar
  - 2 tbsp raisins optional
  - 1 tbsp desiccated_coconut optional
steps:
  - fr: Brisez les vermicelles dans l’huile chaude et faites-les brunir 4 min.
    en: Crush the vermicelli into the hot oil and brown it for 4 min.
  - fr: Ajoutez l’eau et la cardamome, et laissez cuire à couvert 6 min.
    en: Add the water and cardamom, and cook, covered, for 6 min.
  - fr: Quand ils sont souples, mêlez-y le sucre et les raisins secs et laissez sécher 5 min à feu doux.
    en: Once it is supple, fork in the sugar and raisins and let it dry over low heat for 5 min.
  - fr: Étalez sur une assiette et parsemez de noix de coco.
    en: Spread on a plate and scatter with the coconut.
