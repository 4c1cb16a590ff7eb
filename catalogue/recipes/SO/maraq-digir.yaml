title: {fr: Maraq digir, en: Maraq digir}
aliases: [haricots en sauce somaliens, Somali bean stew]
summary:
  fr: Haricots en sauce tomate épicée, ici en conserve, que l’on mange avec du pain le matin ou le soir.
  en: Beans in spiced tomato sauce, tinned here, eaten with bread in the morning or evening.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 3
freezes: true
goes_with: [so-shaah]
starch: {side: et-dabo, dish: {fr: Maraq digir, en: Maraq digir}, alternatives: [so-kimis, so-canjeero-nature]}
art: {vessel: enamel, plating: beside, base: loaf, sauce: beans red, toppings: [onion]}
ingredients:
  - 2 tin tinned_kidney_beans | rincés | rinsed
  - 1 onion | haché | chopped
  - 2 clove garlic | pilées | crushed
  - 2 tbsp tomato_paste
  - 2 tsp xawaash
  - 2 tbsp vegetable_oil
  - 300 ml water
  - 0.5 bunch fresh_coriander optional
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Blondissez l’oignon 5 min dans l’huile, puis faites-y foncer le concentré de tomate 2 min avec l’ail et le xawaash.
    en: Turn the onion golden in the oil for 5 min, then darken the tomato purée in it for 2 min with the garlic and xawaash.
  - fr: Ajoutez les haricots, l’eau et du sel, et laissez mijoter 12 min en en écrasant quelques-uns contre la paroi.
    en: Add the beans, water and salt, and simmer for 12 min, pressing a few against the side.
  - fr: Quand la sauce est onctueuse, couvrez de coriandre hachée.
    en: When the sauce is creamy, cover with the chopped coriander.
  - fr: Saucez avec les petits pains.
    en: Mop up with the rolls.
    for_starch: true
