title: {fr: Firinda, en: Firinda}
summary:
  fr: Haricots pelés un à un et fondus au ghee, la sauce d’honneur du Tooro et du Bunyoro.
  en: Beans skinned one by one and melted with ghee, the sauce of honour in Tooro and Bunyoro.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ug-kalo, dish: {fr: Firinda, en: Firinda}, alternatives: [ug-matooke-nature, rw-ibijumba]}
advance:
  hours: 12
  fr: Faites tremper les haricots rouges jusqu’à ce que leur peau plisse et se décolle.
  en: Soak the kidney beans until their skins wrinkle and lift.
art: {vessel: basket, plating: beside, base: ball brown, sauce: smooth cream gold}
ingredients:
  - 240 g kidney_beans
  - 1 l water
  - 750 ml water for_starch | pour le kalo | for the kalo
  - 1 onion | haché | chopped
  - 2 african_aubergine | pelées | peeled
  - 2 tbsp ghee
  - 290 g finger_millet_flour for_starch
  - salt
steps:
  - fr: Égouttez les haricots et pincez-les pour les sortir de leur peau ; comptez 25 min.
    en: Drain the beans and pinch them out of their skins; allow 25 min.
  - fr: Faites-les bouillir fort 10 min dans l’eau, puis 50 min à feu doux avec l’oignon et les aubergines africaines.
    en: Boil them hard for 10 min in the water, then gently for 50 min with the onion and African aubergines.
  - fr: Écrasez en velouté avec le ghee et du sel, et tenez au chaud.
    en: Mash until velvety with the ghee and salt, and keep warm.
  - fr: Tournez la farine d’éleusine 12 min dans l’eau bouillante et servez ce kalo à tremper dans la sauce.
    en: Stir the finger millet flour in the boiling water for 12 min, and serve this kalo to dip in the sauce.
    for_starch: true
