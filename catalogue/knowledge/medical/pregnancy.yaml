pregnancy__hibiscus:
  questions:
    - Enceinte et bissap
    - Grossesse et bissap
    - Hibiscus when pregnant
    - Hibiscus in pregnancy
    - Enceinte et tisane
    - Grossesse et tisane
    - Herbal tea when pregnant
    - Herbal tea in pregnancy
    - Enceinte et kinkéliba
    - Grossesse et kinkéliba
    - Kinkeliba when pregnant
    - Kinkeliba in pregnancy
    - Enceinte et moringa
    - Grossesse et moringa
    - Moringa when pregnant
    - Moringa in pregnancy
    - Enceinte et fenugrec
    - Grossesse et fenugrec
    - Fenugreek when pregnant
    - Fenugreek in pregnancy
  fr: Par précaution, on déconseille le bissap pendant la grossesse, faute de preuve qu’il est sans danger. Il en va de même des décoctions et des poudres de plantes, comme le kinkéliba, le moringa ou le fenugrec. Si vous en avez déjà pris, signalez-le simplement à la sage-femme.
  en: As a precaution, hibiscus is not advised in pregnancy, because it has not been shown to be safe. The same goes for herbal brews and powders such as kinkeliba, moringa or fenugreek. If you have already had some, just tell your midwife.

pregnancy__liver:
  questions:
    - Enceinte et foie
    - Grossesse et foie
    - Liver when pregnant
    - Liver in pregnancy
    - Enceinte et abats
    - Grossesse et abats
    - Offal when pregnant
    - Offal in pregnancy
  fr: "On évite le foie et ses pâtés pendant la grossesse : ils sont si riches en vitamine A qu’ils peuvent nuire au bébé, même bien cuits. Pour le fer, comptez sur les légumes secs et les feuilles vertes."
  en: "Avoid liver and liver pâté in pregnancy: they hold so much vitamin A that they can harm the baby, even when well cooked. For iron, rely on pulses and leafy greens."

pregnancy__fish:
  questions:
    - Enceinte et poisson
    - Grossesse et poisson
    - Fish when pregnant
    - Fish in pregnancy
    - Enceinte et poisson fumé
    - Grossesse et poisson fumé
    - Smoked fish when pregnant
    - Smoked fish in pregnancy
    - Enceinte et thon
    - Grossesse et thon
    - Tuna when pregnant
    - Tuna in pregnancy
    - Enceinte et fruits de mer
    - Grossesse et fruits de mer
    - Seafood when pregnant
    - Seafood in pregnancy
    - Enceinte et crevettes
    - Grossesse et crevettes
    - Prawns when pregnant
    - Prawns in pregnancy
    - Enceinte et sardines
    - Grossesse et sardines en boîte
    - Enceinte et sardines en boîte
    - Tinned sardines when pregnant
    - Enceinte et thon en boîte
    - Tinned tuna when pregnant
  fr: Le poisson et les fruits de mer bien cuits conviennent, environ deux fois par semaine. On évite le cru, ainsi que le requin, l’espadon et le marlin, riches en mercure, et on limite le thon. Le poisson fumé ou salé se mange recuit à cœur, en petite quantité.
  en: Well-cooked fish and shellfish are fine, about twice a week. Avoid them raw, avoid shark, swordfish and marlin, which are high in mercury, and limit tuna. Eat smoked or salted fish only when cooked until steaming hot, and in small amounts.

pregnancy__meat:
  questions:
    - Enceinte et viande
    - Grossesse et viande
    - Meat when pregnant
    - Meat in pregnancy
    - Enceinte et biltong
    - Grossesse et biltong
    - Biltong when pregnant
    - Biltong in pregnancy
    - Enceinte et charcuterie
    - Grossesse et charcuterie
    - Polony when pregnant
    - Polony in pregnancy
    - Kitfo when pregnant
    - Kitfo in pregnancy
    - Suya when pregnant
    - Suya in pregnancy
    - Enceinte et cachir
    - Grossesse et cachir
  fr: La viande se mange bien cuite, sans trace de rose, à cause de la toxoplasmose et de la listériose. On évite la viande crue ou seulement séchée, comme le kitfo ou le biltong. Saucisses et charcuteries se chauffent jusqu’à être brûlantes à cœur.
  en: Eat meat well cooked, with no trace of pink, because of toxoplasmosis and listeria. Avoid meat that is raw or only dried, such as kitfo or biltong. Heat sausages and cold cuts until steaming hot right through.

pregnancy__eggs:
  questions:
    - Enceinte et œufs
    - Grossesse et œufs
    - Eggs when pregnant
    - Eggs in pregnancy
    - Enceinte et mayonnaise
    - Grossesse et mayonnaise
    - Mayonnaise when pregnant
    - Mayonnaise in pregnancy
    - Enceinte et jaune coulant
    - Grossesse et jaune coulant
    - Runny yolk when pregnant
    - Runny yolk in pregnancy
  fr: Les œufs conviennent quand le blanc et le jaune sont fermes. On évite les œufs crus ou coulants et la mayonnaise maison, à cause des salmonelles. La mayonnaise industrielle, aux œufs pasteurisés, ne pose pas ce problème.
  en: Eggs are fine when both white and yolk are firm. Avoid raw or runny eggs and home-made mayonnaise, because of salmonella. Shop mayonnaise made with pasteurised egg does not carry that risk.

pregnancy__dairy:
  questions:
    - Enceinte et lait
    - Grossesse et lait
    - Milk when pregnant
    - Milk in pregnancy
    - Enceinte et lait caillé
    - Grossesse et lait caillé
    - Yoghurt when pregnant
    - Yoghurt in pregnancy
    - Enceinte et lben
    - Grossesse et lben
    - Amasi when pregnant
    - Amasi in pregnancy
    - Enceinte et fromage
    - Grossesse et fromage
    - Cheese when pregnant
    - Cheese in pregnancy
  fr: Le lait, le yaourt et le lait caillé conviennent s’ils sont faits de lait pasteurisé ou bouilli, et gardés au froid. On évite ceux au lait cru ou vendus en vrac, les fromages frais artisanaux et les fromages à pâte molle, sauf bien cuits, à cause de la listériose.
  en: Milk, yoghurt and soured milk are fine if made from pasteurised or boiled milk and kept cold. Because of listeria, avoid those made from raw milk or sold loose, and avoid home-made fresh cheese and soft ripened cheese unless well cooked.

pregnancy__caffeine:
  questions:
    - Enceinte et café
    - Grossesse et café
    - Coffee when pregnant
    - Coffee in pregnancy
    - Enceinte et thé
    - Grossesse et thé
    - Tea when pregnant
    - Tea in pregnancy
    - Enceinte et caféine
    - Grossesse et caféine
    - Caffeine when pregnant
    - Caffeine in pregnancy
    - Enceinte et cola
    - Grossesse et cola
    - Cola when pregnant
    - Cola in pregnancy
  fr: Le repère est de 200 mg de caféine par jour au plus, soit environ 2 tasses de café soluble. Le thé, le cola, la noix de kola et les boissons énergisantes comptent aussi. Buvez le thé loin des repas, car il freine l’absorption du fer.
  en: The guide is at most 200 mg of caffeine a day, about 2 mugs of instant coffee. Tea, cola, kola nut and energy drinks count too. Drink tea away from meals, as it reduces iron absorption.

pregnancy__alcohol:
  questions:
    - Enceinte et alcool
    - Grossesse et alcool
    - Alcohol when pregnant
    - Alcohol in pregnancy
    - Enceinte et bière
    - Grossesse et bière
    - Beer when pregnant
    - Beer in pregnancy
    - Enceinte et vin
    - Grossesse et vin
    - Wine when pregnant
    - Wine in pregnancy
    - Enceinte et vin de palme
    - Grossesse et vin de palme
    - Palm wine when pregnant
    - Palm wine in pregnancy
  fr: Aucune quantité d’alcool n’est reconnue sans danger pendant la grossesse. Le vin de palme et les bières artisanales comptent aussi, et la cuisson n’élimine pas tout l’alcool.
  en: No amount of alcohol is known to be safe in pregnancy. Palm wine and home-brewed beer count too, and cooking does not remove all the alcohol.

pregnancy__fruit:
  questions:
    - Enceinte et papaye
    - Grossesse et papaye
    - Pawpaw when pregnant
    - Pawpaw in pregnancy
    - Enceinte et papaye verte
    - Grossesse et papaye verte
    - Green pawpaw when pregnant
    - Green pawpaw in pregnancy
    - Enceinte et ananas
    - Grossesse et ananas
    - Pineapple when pregnant
    - Pineapple in pregnancy
    - Enceinte et fruits
    - Grossesse et fruits
    - Fruit when pregnant
    - Fruit in pregnancy
    - Enceinte et dattes
    - Grossesse et dattes
    - Dates when pregnant
    - Dates in pregnancy
    - Les dattes pour l’accouchement
  fr: Les fruits mûrs et bien lavés conviennent en quantité normale, y compris l’ananas, les dattes et la papaye bien mûre. Par précaution, on évite la papaye verte ou à demi mûre, dont le latex pourrait provoquer des contractions.
  en: Ripe, well-washed fruit is fine in normal amounts, including pineapple, dates and fully ripe pawpaw. As a precaution, avoid green or half-ripe pawpaw, whose latex might bring on contractions.

pregnancy__nausea:
  questions:
    - Enceinte et nausées
    - Grossesse et nausées
    - Nausea when pregnant
    - Nausea in pregnancy
    - Enceinte et gingembre
    - Grossesse et gingembre
    - Ginger when pregnant
    - Ginger in pregnancy
    - Enceinte et vomissements
    - Grossesse et vomissements
    - Vomiting when pregnant
    - Vomiting in pregnancy
    - Morning sickness
    - Nausées du premier trimestre
    - Ginger tea in pregnancy
    - Ginger tea when pregnant
    - Enceinte et thé au gingembre
  fr: Contre les nausées, mangez peu et souvent, des aliments simples ou froids, et buvez par petites gorgées. Le gingembre en cuisine ou en infusion légère est en général admis et peut soulager ; demandez avis avant les extraits. Si vous ne gardez aucun liquide pendant une journée, consultez sans attendre.
  en: For sickness, eat little and often, choose plain or cold food, and sip fluids. Ginger in food or as a weak tea is generally accepted and may help; ask before taking extracts. If you keep no fluid down for a day, get care without delay.

pregnancy__chilli:
  questions:
    - Enceinte et piment
    - Grossesse et piment
    - Chilli when pregnant
    - Chilli in pregnancy
    - Enceinte et harissa
    - Grossesse et harissa
    - Harissa when pregnant
    - Harissa in pregnancy
    - Enceinte et épices
    - Grossesse et épices
    - Spices when pregnant
    - Spices in pregnancy
  fr: "Le piment et les épices, aux doses de la cuisine, ne font pas de mal au bébé. Ils peuvent aggraver les brûlures d’estomac ou les nausées : réduisez-les si c’est le cas."
  en: Chilli and spices in cooking amounts do not harm the baby. They can make heartburn or sickness worse, so cut down if they do.

pregnancy__clay:
  questions:
    - Enceinte et kaolin
    - Grossesse et kaolin
    - Nzu when pregnant
    - Nzu in pregnancy
    - Enceinte et argile
    - Grossesse et argile
    - Clay when pregnant
    - Clay in pregnancy
    - Soil when pregnant
    - Soil in pregnancy
    - Enceinte et craie
    - Grossesse et craie
    - Chalk when pregnant
    - Chalk in pregnancy
    - Enceinte et kalaba
    - Grossesse et kalaba
    - Craving nzu
    - Envie de kaolin
  fr: "N’en mangez pas : le kaolin, la craie et la terre peuvent contenir du plomb ou des parasites, et freinent l’absorption du fer. Cette envie accompagne souvent une anémie. Parlez-en à la sage-femme, qui pourra la rechercher."
  en: "Don’t eat it: clay, chalk and soil can hold lead or parasites, and they reduce iron absorption. The craving often goes with anaemia. Tell your midwife, who can test for it."

pregnancy__salad:
  questions:
    - Enceinte et salade
    - Grossesse et salade
    - Salad when pregnant
    - Salad in pregnancy
    - Enceinte et crudités
    - Grossesse et crudités
    - Raw vegetables when pregnant
    - Raw vegetables in pregnancy
    - Toxo
    - Toxoplasmose
    - Toxoplasmosis
  fr: Les crudités conviennent si elles sont lavées à l’eau potable jusqu’à ne garder aucune trace de terre, et épluchées si possible. Hors de chez vous, préférez les légumes cuits. Lavez-vous les mains après avoir touché de la terre ou de la viande crue.
  en: Raw vegetables are fine if washed in safe water until no soil is left, and peeled where possible. Away from home, prefer cooked vegetables. Wash your hands after touching soil or raw meat.

pregnancy__iron:
  questions:
    - Enceinte et fer
    - Grossesse et fer
    - Iron when pregnant
    - Iron in pregnancy
    - Enceinte et anémie
    - Grossesse et anémie
    - Anaemia when pregnant
    - Anaemia in pregnancy
    - Enceinte et anémique
    - Grossesse et anémique
    - Anaemic when pregnant
    - Anaemic in pregnancy
  fr: Les légumes secs et les feuilles vertes apportent du fer, mieux absorbé avec un fruit frais et loin du thé. On évite le foie pendant la grossesse. L’alimentation ne remplace pas les comprimés prescrits.
  en: Pulses and leafy greens bring iron, which is better absorbed with fresh fruit and away from tea. Avoid liver in pregnancy. Food does not replace prescribed tablets.
  options:
    - fr: Le bœuf bien cuit en est riche aussi.
      en: Well-cooked beef is rich in it too.

folate:
  questions:
    - Acide folique
    - Folic acid
    - Folate
    - Trying to conceive
    - Trying for a baby
    - On essaie d’avoir un bébé
    - Fertilité
  fr: "Les feuilles vertes, les légumes secs, le gombo, l’avocat et les oranges sont riches en folates. Aucun aliment ne garantit une grossesse. Un complément d’acide folique est habituellement conseillé dès le projet d’enfant : parlez-en à une sage-femme."
  en: Leafy greens, pulses, okra, avocado and oranges are rich in folate. No food guarantees a pregnancy. A folic acid supplement is usually advised from the time you start trying, so ask a midwife.

breastfeeding__supply:
  questions:
    - Fenugrec quand on allaite
    - Allaitement et fenugrec
    - Breastfeeding and fenugreek
    - Bouillie quand on allaite
    - Allaitement et bouillie
    - Breastfeeding and porridge
    - Mil quand on allaite
    - Allaitement et mil
    - Breastfeeding and millet
    - Montée de lait
    - Faire monter le lait
    - Milk supply
    - Increase breast milk
    - Breast milk flow
    - What helps breast milk?
    - Boost milk
    - La bouillie de mil fait monter le lait ?
  fr: Ce sont les tétées fréquentes, avec une bonne prise du sein, qui font le lait. Les bouillies et les soupes nourrissent la mère, mais aucun aliment n’a d’effet prouvé ; demandez avis avant le fenugrec ou une autre plante. Si le bébé mouille peu de couches ou grossit mal, consultez vite.
  en: Frequent feeds with a good latch are what make milk. Porridges and soups nourish the mother, but no food has a proven effect; ask before taking fenugreek or another herb. If the baby has few wet nappies or gains little weight, get advice promptly.

breastfeeding__spices:
  questions:
    - Piment quand on allaite
    - Allaitement et piment
    - Breastfeeding and chilli
    - Épices quand on allaite
    - Allaitement et épices
    - Breastfeeding and spices
    - Curry quand on allaite
    - Allaitement et curry
    - Breastfeeding and curry
    - Gingembre quand on allaite
    - Allaitement et gingembre
    - Breastfeeding and ginger
    - Coliques quand on allaite
    - Allaitement et coliques
    - Breastfeeding and colic
    - Chou quand on allaite
    - Allaitement et chou
    - Breastfeeding and cabbage
    - Haricots quand on allaite
    - Allaitement et haricots
    - Breastfeeding and beans
    - Le piment passe dans le lait maternel ?
    - Chilli in breast milk
    - Will spice in my milk upset the baby?
  fr: "Il n’y a en général rien à supprimer : épices, choux et haricots peuvent parfumer le lait, mais gênent rarement le bébé. S’il réagit chaque fois au même aliment, ou a des plaques ou du sang dans les selles, consultez."
  en: "There is usually nothing to cut out: spices, cabbage and beans may flavour the milk but rarely upset the baby. If the baby reacts to the same food every time, or has a rash or blood in the stools, get advice."

breastfeeding__drinks:
  questions:
    - Café quand on allaite
    - Allaitement et café
    - Breastfeeding and coffee
    - Bissap quand on allaite
    - Allaitement et bissap
    - Breastfeeding and hibiscus
    - Tisane quand on allaite
    - Allaitement et tisane
    - Breastfeeding and herbal tea
    - Alcool quand on allaite
    - Allaitement et alcool
    - Breastfeeding and alcohol
    - Bière quand on allaite
    - Allaitement et bière
    - Breastfeeding and beer
    - Vin de palme quand on allaite
    - Allaitement et vin de palme
    - Breastfeeding and palm wine
  fr: "La caféine et l’alcool passent dans le lait : on s’en tient à environ 2 tasses de café par jour, et le plus sûr est de ne pas boire d’alcool. La bière et le vin de palme n’augmentent pas le lait. Le bissap et les tisanes sont peu étudiés, donc demandez avis."
  en: "Caffeine and alcohol pass into milk: keep to about 2 cups of coffee a day, and it is safest not to drink alcohol. Beer and palm wine do not increase milk. Hibiscus and herbal teas have been little studied, so ask first."

pregnancy__fasting:
  questions:
    - Enceinte et ramadan
    - Grossesse et ramadan
    - Ramadan when pregnant
    - Ramadan in pregnancy
    - Enceinte et jeûner
    - Grossesse et jeûner
    - Fasting when pregnant
    - Fasting in pregnancy
    - Enceinte et jeûne
    - Grossesse et jeûne
    - A fast when pregnant
    - A fast in pregnancy
  fr: "Le jeûne est en général déconseillé pendant la grossesse : parlez-en d’abord à la sage-femme. Vertiges, urines foncées, contractions ou bébé qui bouge moins imposent de boire, de manger et de consulter aussitôt."
  en: Fasting is generally not advised in pregnancy, so talk to your midwife first. Dizziness, dark urine, contractions or a baby who moves less means drinking, eating and getting care at once.

breastfeeding__fasting:
  questions:
    - Ramadan quand on allaite
    - Allaitement et ramadan
    - Breastfeeding and Ramadan
    - Jeûner quand on allaite
    - Allaitement et jeûner
    - Breastfeeding and fasting
    - Jeûne quand on allaite
    - Allaitement et jeûne
    - Breastfeeding and a fast
    - Jeûner en allaitant
  fr: Demandez avis avant de jeûner, surtout si le bébé ne prend que le sein. Buvez beaucoup la nuit et ne sautez pas le repas de l’aube. Arrêtez en cas de vertiges, ou si le bébé mouille moins de couches.
  en: Ask for advice before fasting, above all if the baby has only breast milk. Drink plenty at night and don’t skip the pre-dawn meal. Stop if you feel dizzy or the baby has fewer wet nappies.
