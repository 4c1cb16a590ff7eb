title: {fr: Foul aux œufs de Djouba, en: Juba ful with eggs}
aliases: [ful masri]
summary:
  fr: Fèves écrasées avec de l’oignon cru et de l’œuf dur, que l’on partage avec du pain en milieu de matinée.
  en: Fava beans mashed with raw onion and boiled egg, shared with bread in the middle of the morning.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 2
goes_with: [sd-shai-laban]
same_as: sd-ful
starch: {side: et-dabo, dish: {fr: Foul aux œufs de Djouba, en: Juba ful with eggs}, alternatives: [eg-pain-baladi, ke-chapati-nature]}
art: {vessel: enamel, plating: beside, base: loaf, sauce: beans brown gold, toppings: [egg, onion, tomato]}
ingredients:
  - 2 tin tinned_fava_beans
  - 3 egg
  - 1 onion
  - 1 tomato
  - 1 tsp cumin
  - 3 tbsp vegetable_oil
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Faites cuire les œufs 10 min dans l’eau bouillante et rafraîchissez-les.
    en: Boil the eggs for 10 min and cool them under the tap.
  - fr: Pendant ce temps, chauffez les fèves dans leur jus avec le cumin, puis pilez-les à même la casserole. Salez.
    en: Meanwhile, heat the fava beans in their liquid with the cumin, then pound them right in the pan. Add salt.
  - fr: Hachez dessus l’oignon, la tomate et les œufs écalés, puis arrosez d’huile.
    en: Chop the onion, tomato and shelled eggs over them and pour on the oil.
  - fr: Posez les petits pains autour du plat.
    en: Set the bread rolls round the dish.
    for_starch: true
