title: {fr: Chapatis, en: Chapatis}
aliases: [chapo]
summary:
  fr: Chapatis achetés au kiosque ou restés de la veille, réchauffés pour accompagner un ragoût.
  en: Chapatis from the kiosk or left from the day before, warmed to go with a stew.
type: side
servings: 4
minutes: 10
frequency: everyday
keeps: 2
freezes: true
art: {vessel: basket, plating: pool, base: chapati}
ingredients:
  - 6 chapati | déjà cuits | ready-made
steps:
  - fr: Chauffez une poêle épaisse à feu moyen et posez-y les chapatis un à un, en les retournant dès qu’ils redeviennent souples ; comptez 1 min chacun.
    en: Heat a heavy pan over a medium flame and lay in the chapatis one at a time, turning them as soon as they are supple again; allow 1 min each.
  - fr: Empilez-les au fur et à mesure dans un torchon, puis pliez-les en quatre pour servir.
    en: Stack them in a tea towel as you go, then fold into quarters to serve.
