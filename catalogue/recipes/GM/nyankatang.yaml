title: {fr: Nyankatang, en: Nyankatang}
aliases: [nyankatango, niankatang]
summary:
  fr: Riz sec mandingue sur lequel cuisent à la vapeur arachides et bonga fumé, un déjeuner de village sans huile.
  en: Dry Mandinka rice with peanuts and smoked bonga steamed on top, a village lunch made without oil.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: crown, base: rice beige, toppings: [smoked_fish, aubergine light_green, peanut], finish: herbs}
ingredients:
  - 110 g raw_peanuts
  - 180 g smoked_fish | bonga, sans arêtes | bonga, boned
  - 1 tbsp soumbala
  - 1 red_chilli optional
  - 5 spring_onion
  - 320 g rice
  - 700 ml water
  - 2 african_aubergine | en quartiers | quartered
  - salt
steps:
  - fr: Broyez les arachides crues, puis écrasez avec elles le soumbala, le piment, du sel et le blanc des oignons verts.
    en: Grind the raw peanuts, then crush in the locust beans, chilli, salt and the white of the spring onions.
  - fr: Faites bouillir le riz et les aubergines dans l’eau 8 min, jusqu’à ce que des cheminées se forment en surface.
    en: Boil the rice and aubergines in the water for 8 min, until steam holes open on the surface.
  - fr: Étendez dessus le mélange et le poisson fumé effeuillé. Fermez et laissez 22 min sur la plus petite flamme.
    en: Spread the mixture and the flaked smoked fish over it. Close and leave on the smallest flame for 22 min.
  - fr: Émiettez le tout à la fourchette avec le vert des oignons ciselé.
    en: Crumble it all together with a fork and the sliced onion greens.
