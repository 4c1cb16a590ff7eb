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
art: {vessel: clay, plating: beside, base: mash white, sauce: minced brown, toppings: [leaves]}
ingredients:
  - 1.6 kg beef_on_bone | paleron ou poitrine | chuck or brisket
  - 2.8 l water
  - 450 g maize_flour
  - 400 g chard | ciselées | shredded
  - salt
steps:
  - fr: Mettez le bœuf, du sel et la moitié de l’eau dans une marmite en fonte. Laissez cuire 3 h à couvert, jusqu’à ce que la viande tombe des os.
    en: Put the beef, salt and half the water in a cast-iron pot. Cook, covered, for 3 h, until the meat falls from the bones.
  - fr: Découvrez et faites évaporer 25 min, jusqu’à ce qu’elle grésille dans sa graisse.
    en: Uncover and boil dry for 25 min, until it sizzles in its fat.
  - fr: Pendant ce temps, battez la farine de maïs dans le reste de l’eau bouillante et laissez cuire à couvert 22 min à feu doux. Étuvez les blettes à côté.
    en: Meanwhile, beat the maize flour into the remaining boiling water and cover over low heat for 22 min. Steam the chard alongside.
  - fr: Retirez tous les os et pilez la viande au pilon de bois. Servez avec la pâte de maïs et les feuilles.
    en: Take out every bone and pound the meat with a wooden pestle. Serve with the maize pap and greens.
