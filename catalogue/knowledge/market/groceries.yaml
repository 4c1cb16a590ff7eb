choose_potatoes:
  questions:
    - Choisir les pommes de terre
    - Which potatoes should I buy?
    - Best potato variety for mashing
    - Quelle variété de pommes de terre pour les frites ?
  fr: Pour les frites et la purée, prenez de grosses pommes de terre farineuses ; pour les sauces et les salades, des petites à chair ferme. Elles doivent être dures, sans germes ni taches vertes.
  en: For chips and mash, take large floury potatoes; for stews and salads, small waxy ones. They should be hard, with no sprouts or green patches.

choose_maize:
  questions:
    - Choisir le maïs
    - Choose corn on the cob
    - Choisir le maïs pas trop sec
  fr: Prenez des épis aux feuilles vertes et serrées, à la barbe encore souple. Un grain tendre laisse sortir un jus laiteux sous l’ongle. Des grains durs ou creusés sont trop vieux pour griller.
  en: Take cobs with tight green husks and silk that is still supple. A tender kernel gives a milky juice under your nail. Hard or dented kernels are too old for roasting.

choose_palm_nuts:
  questions:
    - Choisir les noix de palme
    - Choose palm nuts
  fr: Prenez-les charnues, brillantes et rouge orangé, souvent noires à la pointe. Laissez celles qui sont sèches, moisies ou sentent le fermenté. Cuisinez-les sous 2 jours.
  en: Take them plump, glossy and orange-red, often black at the tip. Leave any that are dry, mouldy or smell fermented. Use them within 2 days.

choose_chilli:
  questions:
    - Choisir les piments
    - Choose scotch bonnets
    - Repérer les piments forts au marché
    - Choisir les poivrons
  fr: Prenez-les fermes et brillants, à la queue verte, sans tache molle. Les tout petits piments et ceux en forme de lanterne sont en général les plus forts ; les longs et charnus, plus doux. La couleur ne dit pas la force, alors demandez au vendeur.
  en: Take them firm and glossy, with a green stalk and no soft spots. Tiny chillies and lantern-shaped ones are usually the hottest; long, fleshy ones are milder. Colour does not show heat, so ask the seller.

choose_citrus:
  questions:
    - Choisir des citrons
    - Choose juicy limes
    - Choisir les oranges
  fr: "Prenez les plus lourds, à la peau fine et lisse, un peu souples sous le doigt : ce sont les plus juteux. Sous les tropiques, une orange mûre peut rester verte."
  en: "Take the heaviest, with thin, smooth skin and a little give: they are the juiciest. In the tropics, a ripe orange can still be green."

choose_pumpkin:
  questions:
    - Choisir une courge
    - Pick a butternut
    - Choose a pumpkin
  fr: Prenez-la lourde, à la peau mate et trop dure pour l’ongle, avec une queue sèche. Vendue en tranche, elle doit avoir une chair vive et ferme, coupée du jour.
  en: Take a heavy one with a dry stalk and matt skin too hard for your nail. If sold by the slice, the flesh should be bright, firm and cut that day.

choose_cabbage:
  questions:
    - Choisir un chou
    - Choose carrots
    - Choisir un concombre
    - Choose courgettes
    - Choisir les haricots verts
  fr: Un bon chou est lourd et serré, sans trous. Carottes, concombres et courgettes doivent être fermes jusqu’au bout et plutôt petits. Un haricot vert frais casse net.
  en: A good cabbage is heavy and tight, with no holes. Carrots, cucumbers and courgettes should be firm to the tip and on the small side. A fresh green bean snaps cleanly.

choose_ripe_fruit:
  questions:
    - Choisir des fruits
    - Pick ripe fruit
    - Savoir si un fruit est mûr
    - Choose a guava
    - Choisir un corossol
  fr: Un fruit mûr est lourd, parfumé, et cède un peu près de la queue. Pour dans quelques jours, prenez fermes les mangues, bananes, papayes, goyaves, corossols et avocats, qui mûrissent à la maison. L’ananas, la pastèque et les agrumes ne mûrissent plus une fois cueillis.
  en: Ripe fruit is heavy and fragrant, and gives a little near the stalk. For later in the week, buy mangoes, bananas, papayas, guavas, soursops and avocados firm, as they ripen at home. Pineapple, watermelon and citrus don’t ripen once picked.

choose_dried_leaves:
  questions:
    - Reconnaître les bonnes feuilles séchées
    - Choose dried leaves
    - Choisir le bissap
    - Buying dried hibiscus
  fr: Prenez-les cassantes, de couleur franche et bien parfumées, avec peu de tiges et de sable. Refusez un lot souple, grisâtre ou qui sent le moisi. Lavez-les avant de les cuisiner.
  en: Take them brittle, well coloured and fragrant, with few stalks and little sand. Refuse a batch that is limp, greyish or musty. Wash them before cooking.

new_or_old_beans:
  questions:
    - Reconnaître le nouveau haricot de l’ancien
    - Savoir si c’est la nouvelle récolte
    - New or old beans?
    - How do I know beans are old?
  fr: Des haricots de la nouvelle récolte sont clairs, lisses et brillants. Les vieux sont ternes, plus foncés, ridés ou troués, et cuisent bien plus lentement. Essayez-en une petite quantité avant de prendre un sac.
  en: New-crop beans are bright, smooth and glossy. Old ones are dull, darker, wrinkled or holed, and take much longer to cook. Try a small amount before you buy a sack.

new_or_old_yam:
  questions:
    - New yam or old yam?
    - Igname nouvelle ou ancienne ?
  fr: "L’igname ancienne, plus sèche et plus sucrée, est la meilleure à piler et à frire, et se garde mieux. La nouvelle, à peau fine, est plus aqueuse : faites-la bouillir ou mettez-la en ragoût sans tarder."
  en: "Old yam is drier and sweeter, best for pounding and frying, and keeps better. New yam is thin-skinned and more watery: boil it or use it in pottage soon."

choose_flour:
  questions:
    - Choisir la farine
    - Buying millet flour
    - Choose maize flour
    - Choisir la semoule
  fr: Elle doit être sèche, couler librement et sentir le grain frais. Refusez les mottes, les fils, les insectes, le sable sous les doigts et toute odeur de moisi. Prenez un sac fermé et daté, ou faites moudre votre grain trié.
  en: It should be dry and free-flowing, and smell of fresh grain. Refuse any with clumps, webs, insects, grit between the fingers or a musty smell. Take a sealed, dated bag, or have your own sorted grain milled.

choose_ogbono:
  questions:
    - Choose ogbono
    - How do I know good ogbono?
    - Choisir l’ogbono
  fr: "Achetez les amandes entières, claires à l’intérieur, sans moisi ni odeur de savon. Cassez-en une et frottez les deux faces avec une goutte d’eau : elles doivent filer. Faites moudre peu à la fois."
  en: "Buy the seeds whole and pale inside, with no mould or soapy smell. Break one and rub the halves together with a drop of water: they should draw. Have only a little ground at a time."

choose_peanut_paste:
  questions:
    - Choisir la pâte d’arachide
    - Choose peanut butter for cooking
  fr: Prenez une pâte faite seulement d’arachides, sans sucre, brun doré et qui sent le grillé. De l’huile en surface est normale, mais pas un goût amer ou rance. Préférez un producteur contrôlé, car les arachides moisies ne se voient plus une fois moulues.
  en: Take a paste made only of peanuts, with no sugar, golden brown and smelling of the roast. Oil on top is normal, but a bitter or rancid taste is not. Prefer an inspected producer, as mouldy nuts can’t be seen once ground.

choose_soumbala:
  questions:
    - Choisir le soumbala
    - Choose iru
    - Choose ogiri
  fr: Une odeur forte est normale, mais pas une odeur de pourri. Prenez un produit de couleur régulière, vendu couvert, sans sable, larves ni duvet. Sec, il se garde bien plus longtemps que frais.
  en: A strong smell is normal, but a rotten one is not. Take it evenly coloured and sold covered, with no sand, grubs or fuzz. Dried, it keeps far longer than fresh.

choose_milk:
  questions:
    - Choisir le lait
    - Savoir si le lait est coupé avec de l’eau
    - Is the milk watered down?
    - Which milk should I buy?
  fr: Le plus sûr est un lait pasteurisé vendu bien froid, ou un lait UHT ou en poudre si vous n’avez pas de frigo. Un lait très clair et bleuté peut être coupé d’eau, mais seul un contrôle le prouve. Faites toujours bouillir le lait vendu en vrac.
  en: The safest is pasteurised milk sold well chilled, or UHT or powdered milk if you have no fridge. Very thin, bluish milk may be watered down, but only a test proves it. Always boil milk that is sold loose.

choose_dates:
  questions:
    - Choisir les dattes
    - Choose dried fruit
    - Reconnaître des abricots secs non traités
  fr: Prenez des fruits secs charnus, sans trous, poudre ni odeur aigre, et ouvrez-en un pour vérifier. Des dattes très brillantes et collantes sont souvent enrobées de sirop. Un abricot sec non soufré est brun, pas orange vif.
  en: Take plump dried fruit with no holes, dust or sour smell, and open one to check. Very shiny, sticky dates are often coated in syrup. An unsulphured dried apricot is brown, not bright orange.

adulterated_powders:
  questions:
    - Savoir si le pistache écrasé est mélangé
    - Savoir si c’est coupé avec de la farine
    - Épices trafiquées
    - Choisir les épices
    - The shop mixed wheat in the teff
    - Is ground egusi mixed with flour?
    - Adulterated spices
    - Fake chilli powder
  fr: Aucun test maison ne prouve qu’une poudre est pure. Achetez graines et épices entières et faites-les moudre devant vous ; méfiez-vous d’un prix très bas ou d’une couleur très vive. En cas d’allergie ou de maladie cœliaque, prenez seulement un produit scellé et étiqueté, car les moulins sont partagés.
  en: No home test proves that a powder is pure. Buy seeds and spices whole and have them ground in front of you; be wary of a very low price or a very bright colour. With an allergy or coeliac disease, take only sealed, labelled products, as mills are shared.

choose_honey:
  questions:
    - How do I know honey is pure?
    - Fake honey
    - Reconnaître le vrai miel
    - Choisir le miel
    - Savoir si le miel est naturel
  fr: "Seul un laboratoire peut le dire : les tests de l’eau ou de l’allumette ne prouvent rien. Achetez à un apiculteur connu ou une marque traçable, et méfiez-vous d’un prix très bas. Un miel qui cristallise n’est pas faux pour autant."
  en: "Only a laboratory can tell: the water and match tests prove nothing. Buy from a beekeeper you know or a traceable brand, and be wary of a very low price. Honey that crystallises is not fake for that reason."

choose_saffron:
  questions:
    - Vrai safran ou faux ?
    - Choisir le safran
    - Fake saffron
    - Is my saffron real?
  fr: Achetez-le en filaments rouge foncé, évasés à un bout, jamais en poudre. Dans l’eau tiède, le vrai colore lentement en jaune d’or et reste entier. Le faux teinte vite l’eau en rouge ou se défait.
  en: Buy deep red threads that flare at one end, never powder. In warm water, the real thing slowly gives a golden yellow and stays whole. A fake turns the water red quickly or falls apart.

choose_olive_oil:
  questions:
    - Choisir l’huile d’olive
    - Savoir si l’huile d’olive est coupée
    - Fake olive oil
    - Spot fake oil
  fr: Aucun test maison, pas même celui du frigo, ne prouve qu’une huile est pure. Prenez une bouteille scellée et datée, ou achetez chez un producteur connu. Une bonne huile d’olive sent le fruit ou l’herbe, et peut piquer un peu la gorge.
  en: No home test, not even the fridge test, proves that an oil is pure. Take a sealed, dated bottle, or buy from a producer you know. Good olive oil smells fruity or grassy, and may catch the throat a little.

plastic_rice:
  questions:
    - Le riz en plastique, ça existe ?
    - Is plastic rice real?
    - Fake rice
    - Du faux riz
  fr: C’est une rumeur que les analyses n’ont pas confirmée. Un riz qui brûle, fait une pellicule ou rebondit en boule le doit à son amidon. Refusez plutôt un riz humide, ou qui sent le moisi ou le produit chimique.
  en: It is a rumour that testing has not borne out. Rice that burns, forms a film or bounces in a ball does so because of its starch. Do refuse rice that is damp, or smells musty or of chemicals.
