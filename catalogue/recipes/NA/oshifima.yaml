title: {fr: Oshifima, en: Oshifima}
aliases: [oshithima, mahangu pap, yisima]
summary:
  fr: La pâte de mahangu, le petit mil du Nord, dont on trempe des bouchées dans la sauce.
  en: Stiff porridge of mahangu, the North’s pearl millet, pinched off and dipped in the relish.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: basket, plating: beside, base: ball grey}
ingredients:
  - 360 g millet_flour | mahangu | mahangu
  - 1.1 l water
steps:
  - fr: Quand l’eau est chaude mais ne bout pas encore, fouettez-y deux poignées de farine de mil et laissez mousser 4 min.
    en: When the water is hot but not yet boiling, whisk in two handfuls of millet flour and let it froth for 4 min.
  - fr: Ajoutez le reste et battez 12 min à feu doux, jusqu’à ce que la pâte ne colle plus au doigt mouillé. Lissez-la en dôme sur un plat.
    en: Add the rest and beat over low heat for 12 min, until it no longer sticks to a wet finger. Smooth it into a dome on a dish.
