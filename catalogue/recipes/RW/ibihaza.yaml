title: {fr: Ibihaza, en: Ibihaza}
aliases: [ibihaza n’ibishyimbo]
summary:
  fr: Quartiers de potiron cuits à la vapeur des haricots, un repas ancien que l’on sert à la fête des moissons.
  en: Pumpkin wedges cooked in the steam of the beans, an old meal served at the harvest festival.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
freezes: true
advance:
  hours: 8
  fr: Laissez les haricots rouges doubler de volume dans l’eau froide.
  en: Let the kidney beans double in size in cold water.
art: {vessel: clay, plating: crown, base: beans brown, toppings: [pumpkin]}
ingredients:
  - 360 g kidney_beans
  - 1 kg pumpkin
  - 1 onion | haché | chopped
  - 2 tbsp ghee
  - salt
steps:
  - fr: Jetez l’eau de trempage. Couvrez les haricots d’eau, faites-les bouillir à feu vif 10 min et à feu doux 50 min.
    en: Throw out the soaking water. Cover the beans with water and boil over high heat for 10 min and low heat for 50 min.
  - fr: Salez, puis posez dessus le potiron épépiné en gros quartiers, peau vers le haut. Fermez et laissez 28 min.
    en: Season, then set the deseeded pumpkin on top in large wedges, skin up. Close and leave for 28 min.
  - fr: Pendant ce temps, faites dorer l’oignon 8 min dans le beurre clarifié.
    en: Meanwhile, brown the onion in the ghee for 8 min.
  - fr: Mêlez-le aux haricots presque secs et servez avec le potiron, à creuser dans sa peau.
    en: Stir it into the almost dry beans and serve with the pumpkin, to be scooped from its skin.
