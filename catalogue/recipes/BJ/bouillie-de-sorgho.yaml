title: {fr: Bouillie de sorgho, en: Beninese sorghum porridge}
aliases: [koko de sorgho]
summary:
  fr: Le koko rouge que les vendeuses portent de quartier en quartier au lever du jour, ici fait à la farine.
  en: The red koko that sellers carry through the neighbourhoods at daybreak, made here from flour.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [bj-yovo-doko]
art: {vessel: calabash, plating: pool, base: porridge brown, toppings: [peanut]}
ingredients:
  - 170 g sorghum_flour
  - 1.3 l water
  - 1 lemongrass
  - 4 tbsp sugar
  - 0.5 lemon
  - 50 g roasted_peanuts optional
steps:
  - fr: Mettez les deux tiers de l’eau sur le feu avec la citronnelle pliée. Délayez la farine de sorgho dans le tiers restant.
    en: Set two thirds of the water on the heat with the folded lemongrass. Mix the sorghum flour into the other third.
  - fr: Au premier bouillon, réunissez les deux et cuisez 12 min à petit feu sans cesser de remuer.
    en: At the first boil, combine the two and cook for 12 min on a low flame, stirring throughout.
  - fr: Retirez la citronnelle, ajoutez le sucre et le jus de citron, et servez avec les arachides à croquer.
    en: Remove the lemongrass, add the sugar and lemon juice, and serve with the peanuts to crunch.
