title: {fr: Seswaa, en: Seswaa}
aliases: [chotlho, loswao]
summary:
  fr: Bœuf bouilli au sel puis pilé en filaments, préparé par les hommes aux mariages et à la fête de l’Indépendance.
  en: Beef boiled with salt and pounded to shreds, cooked by the men at weddings and on Independence Day.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 220
festive: true
frequency: sometimes
occasions: [ceremony, christmas]
keeps: 3
freezes: true
goes_with: [za-beetroot-salad, za-gemere]
starch: {side: za-stywe-pap, dish: {fr: Seswaa, en: Seswaa}, alternatives: [bw-bogobe, za-samp]}
art: {vessel: clay, plating: beside, base: mash white, sauce: minced brown, toppings: [leaves]}
ingredients:
  - 1.6 kg beef_on_bone | paleron ou poitrine | chuck or brisket
  - 1.4 l water | pour la viande | for the meat
  - 450 g maize_flour for_starch
  - 400 g chard | ciselées | shredded
  - 1.4 l water for_starch | pour le pap | for the pap
  - salt
steps:
  - fr: Mettez le bœuf, du sel et l’eau dans une marmite en fonte. Laissez cuire 3 h à couvert, jusqu’à ce que la viande tombe des os.
    en: Put the beef, salt and the water in a cast-iron pot. Cook, covered, for 3 h, until the meat falls from the bones.
  - fr: Découvrez et faites évaporer 25 min, jusqu’à ce qu’elle grésille dans sa graisse.
    en: Uncover and boil dry for 25 min, until it sizzles in its fat.
  - fr: Pendant ce temps, battez la farine de maïs dans son eau bouillante et laissez cuire à couvert 22 min à feu doux.
    en: Meanwhile, beat the maize flour into its boiling water and cover over low heat for 22 min.
    for_starch: true
  - fr: Pendant ce temps, étuvez les blettes 8 min avec du sel.
    en: Meanwhile, steam the chard for 8 min with salt.
  - fr: Retirez tous les os et pilez la viande au pilon de bois. Servez avec les feuilles.
    en: Take out every bone and pound the meat with a wooden pestle. Serve with the greens.
